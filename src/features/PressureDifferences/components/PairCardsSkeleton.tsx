import { range } from 'd3-array';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/states/Skeleton';

const CARD_COUNT = 3;

export function PairCardsSkeleton() {
  return range(CARD_COUNT).map((cardIndex) => (
    <Card key={cardIndex}>
      <Skeleton width="78%" height={18} />
      <Row justify="space-between">
        <Skeleton width="45%" height={14} />
        <Skeleton width={80} height={26} />
      </Row>
      <Skeleton height={112} />
    </Card>
  ));
}
