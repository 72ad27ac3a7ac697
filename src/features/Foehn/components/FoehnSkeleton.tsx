import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/states/Skeleton';
import { radius, size } from '@/constants/layout';

export function FoehnSkeleton() {
  return (
    <>
      <Card>
        <Row gap="md">
          <Skeleton width={48} height={48} borderRadius={radius.pill} />
          <Skeleton width="60%" height={28} />
        </Row>
        <Skeleton height={8} />
        <Skeleton height={14} />
        <Skeleton width="70%" height={14} />
        <Skeleton height={142} />
      </Card>
      <Card>
        <Skeleton width="45%" height={size.chip} borderRadius={radius.pill} />
        <Skeleton height={230} />
      </Card>
    </>
  );
}
