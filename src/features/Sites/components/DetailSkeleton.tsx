import { Card } from '@/components/Card';
import { Skeleton } from '@/components/states/Skeleton';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { radius } from '@/constants/layout';

/** A map, a title and a card, as on the site and club screens. */
export function DetailSkeleton() {
  return (
    <>
      <Skeleton height={180} borderRadius={radius.card} />
      <Skeleton width="60%" height={28} />
      <Skeleton width="45%" height={16} />
      <Card isList>
        <SkeletonRows />
      </Card>
    </>
  );
}
