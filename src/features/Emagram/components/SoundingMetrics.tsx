import { findFreezingLevel, type Convection, type Sounding } from '@favonio/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DividedColumns } from '@/components/DividedColumns';
import { Metric } from '@/components/Metric';
import { MISSING_VALUE } from '@/utils/formatNumbers';

const FREEZING_LEVEL_RESOLUTION_M = 50;

interface SoundingMetric {
  label: string;
  value: string;
  unit?: string;
}

function listConvectionMetrics(convection: Convection | null, t: TFunction<'emagram'>): SoundingMetric[] {
  if (convection?.cumulus) {
    const { baseM, topM, isTopLowerBound } = convection.cumulus;
    return [
      { label: t('metrics.cloudBase'), value: `${baseM}`, unit: 'm' },
      { label: t('metrics.cloudTop'), value: isTopLowerBound ? `>${topM}` : `${topM}`, unit: 'm' },
    ];
  }
  const absentValue = convection ? t('metrics.none') : MISSING_VALUE;
  const thermalTop = convection?.thermalTopM
    ? { value: `${convection.thermalTopM}`, unit: 'm' }
    : { value: absentValue };
  return [
    { label: t('metrics.thermalTop'), ...thermalTop },
    { label: t('metrics.cumulus'), value: absentValue },
  ];
}

function getFreezingLevelMetric(sounding: Sounding, t: TFunction<'emagram'>): SoundingMetric {
  const label = t('metrics.freezingLevel');
  const freezingLevel = findFreezingLevel(sounding);
  if (freezingLevel.type !== 'aloft') {
    return { label, value: freezingLevel.type === 'ground' ? t('metrics.ground') : MISSING_VALUE };
  }
  const altitudeM = Math.round(freezingLevel.altitudeM / FREEZING_LEVEL_RESOLUTION_M) * FREEZING_LEVEL_RESOLUTION_M;
  return { label, value: `${altitudeM}`, unit: 'm' };
}

export function SoundingMetrics({ sounding, convection }: { sounding: Sounding; convection: Convection | null }) {
  const { t } = useTranslation('emagram');
  const metrics = [...listConvectionMetrics(convection, t), getFreezingLevelMetric(sounding, t)];
  return (
    <DividedColumns>
      {metrics.map(({ label, value, unit = '' }) => (
        <View key={label}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <Metric value={value} unit={unit} />
        </View>
      ))}
    </DividedColumns>
  );
}
