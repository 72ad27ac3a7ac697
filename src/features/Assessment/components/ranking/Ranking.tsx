import { rankTakeoffs, type AssessmentInputs, type IsoDate, type Position } from '@favonio/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/states/EmptyState';
import { useActiveNotices } from '@/core/models/Notice/Notice';

import { HourLabels } from '../strip/HourStrip';
import { SuitabilityLegend } from '../strip/SuitabilityLegend';
import { RankedTakeoffRow } from './RankedTakeoffRow';
import { RankingAdvice } from './RankingAdvice';

const PAGE_SIZE = 6;

interface RankingProps {
  inputs: AssessmentInputs;
  origin: Position;
  date: IsoDate;
  maxDistanceM: number;
}

export function Ranking({ inputs, origin: { lat, lon }, date, maxDistanceM }: RankingProps) {
  const { t } = useTranslation('assessment');
  const noticesBySiteId = useActiveNotices(date).data;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const ranking = useMemo(
    () => rankTakeoffs(inputs, { origin: { lat, lon }, date, maxDistanceM }),
    [inputs, lat, lon, date, maxDistanceM],
  );

  if (ranking.length === 0) {
    return <EmptyState icon="map-pin" title={t('ranking.empty.title')} message={t('ranking.empty.message')} />;
  }
  return (
    <>
      <RankingAdvice ranking={ranking} />
      <View>
        <HourLabels />
        <DividedList>
          {ranking.slice(0, rowCount).map((takeoff, rowIndex) => (
            <RankedTakeoffRow
              key={takeoff.site.id}
              rank={rowIndex + 1}
              takeoff={takeoff}
              notices={noticesBySiteId?.get(takeoff.site.id) ?? []}
            />
          ))}
          {rowCount < ranking.length && (
            <Button
              variant="text"
              label={t('ranking.showMore')}
              trailingIcon="chevron-down"
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </DividedList>
        <Divider />
      </View>
      <SuitabilityLegend />
    </>
  );
}
