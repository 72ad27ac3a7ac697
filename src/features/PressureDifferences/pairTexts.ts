import {
  getPairSignal,
  type CurrentPairMeasurement,
  type PairNames,
  type PairType,
  type StalePairMeasurement,
} from '@favonio/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/utils/createFormatters';
import { formatSignedNumber } from '@/utils/formatNumbers';

/** "Zürich − Lugano". A signed difference is always shown beside it. */
export function formatSubtraction({ north, south }: PairNames): string {
  return `${north} − ${south}`;
}

/** "Lugano 5.2 hPa higher · south Föhn". */
export function formatHeadline(
  t: TFunction<'pressure'>,
  pairType: PairType,
  measurement: CurrentPairMeasurement,
): string {
  const { names, higherPressureSide, differenceHpa } = measurement;
  const comparison = higherPressureSide
    ? t('higherBy', { name: names[higherPressureSide], difference: Math.abs(differenceHpa) })
    : t('equal');
  return `${comparison} · ${t(`signal.${getPairSignal(pairType, measurement)}`)}`;
}

/** "−5.2", or "≈ −5.2" if the stations' reduction is undocumented. */
export function formatDifference({ differenceHpa, pressureReduction }: CurrentPairMeasurement): string {
  return `${pressureReduction === 'providerReduced' ? '≈ ' : ''}${formatSignedNumber(differenceHpa)}`;
}

export function formatStaleCause(
  t: TFunction<'pressure'>,
  { formatAge }: Formatters,
  { names, cause }: StalePairMeasurement,
): string {
  switch (cause.type) {
    case 'oldReading':
      return t('stale.oldReading.title', { name: names[cause.side], age: formatAge(cause.ageMs) });
    case 'missingPressure':
      return t('stale.missingPressure.title', { name: names[cause.side] });
    case 'differentReduction':
      return t('stale.differentReduction.title');
  }
}
