import { range } from 'd3-array';

import { Card } from '@/components/Card';
import { DividedColumns } from '@/components/DividedColumns';
import { Skeleton } from '@/components/states/Skeleton';
import { radius, size } from '@/constants/layout';

import { EMAGRAM_HEIGHT } from './chart/createEmagramScales';

export function EmagramSkeleton() {
  return (
    <>
      <Skeleton height={size.touchTarget} borderRadius={radius.button} />
      <Card>
        <DividedColumns>
          {range(3).map((columnIndex) => (
            <Skeleton key={columnIndex} width="80%" height={36} />
          ))}
        </DividedColumns>
      </Card>
      <Card>
        <Skeleton height={EMAGRAM_HEIGHT} />
        <Skeleton height={40} />
      </Card>
    </>
  );
}
