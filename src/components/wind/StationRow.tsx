import { getReadingAgeMs, getReadingState, type Reading, type StationWithReading } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { useToday } from '@/hooks/useToday';
import { formatMeanAndGust, MISSING_VALUE } from '@/utils/formatNumbers';

import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { UNKNOWN_WIND, WindArrow } from './WindArrow';

interface StationRowProps {
  station: StationWithReading;
  /** Replaces the altitude below the name. */
  description?: string;
  /** False if a header states the age. An old reading says "last seen" regardless. */
  isAgeVisible?: boolean;
  /** A control beside the row. */
  trailing?: ReactNode;
}

function useAgeText(reading: Reading | null, nowMs: number): string {
  const { t } = useTranslation('stations');
  const { formatAge, formatPastTime } = useFormatters();
  const today = useToday();
  if (reading === null) {
    return t('age.noReading');
  }
  return getReadingState(reading, nowMs) === 'current'
    ? formatAge(getReadingAgeMs(reading, nowMs))
    : t('age.lastSeen', { time: formatPastTime(reading.time, today) });
}

/** A station with its latest wind and running age. Opens Station detail. */
export function StationRow({ station, description, isAgeVisible = true, trailing }: StationRowProps) {
  const navigation = useAppNavigation();
  const { formatDirection } = useFormatters();
  const nowMs = useNowMs();
  const ageText = useAgeText(station.reading, nowMs);

  const isStale = getReadingState(station.reading, nowMs) !== 'current';
  const color = isStale ? 'textSecondary' : 'textPrimary';
  const wind = station.reading ?? UNKNOWN_WIND;
  const altitudeText = station.altitudeM === null ? null : `${station.altitudeM} m`;
  const subtitleParts = [description ?? altitudeText, (isAgeVisible || isStale) && ageText];

  return (
    <Row>
      <Touchable style={styles.row} onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}>
        <IconDisc>
          <WindArrow wind={wind} isStale={isStale} size={30} />
        </IconDisc>
        <View style={styles.texts}>
          <AppText variant="titleSmall" color={color}>
            {station.name}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {subtitleParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <View>
          <AppText variant="metricSmall" weight={isStale ? 'medium' : 'black'} color={color} align="right">
            {formatMeanAndGust(wind)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            {`${wind.dirDeg === null ? MISSING_VALUE : formatDirection(wind.dirDeg)} · km/h`}
          </AppText>
        </View>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
