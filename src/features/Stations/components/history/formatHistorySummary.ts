import type { Reading } from '@favonio/domain';
import { max, min } from 'd3-array';
import type { TFunction } from 'i18next';

import { formatNumber } from '@/utils/formatNumbers';

import type { ValuePanel } from './createHistoryPanels';

/** The chart's content for screen readers. */
export function formatHistorySummary(t: TFunction<'stations'>, readings: Reading[], valuePanels: ValuePanel[]): string {
  const windSummary = t('history.windSummary', {
    min: formatNumber(min(readings, (reading) => reading.windKmh)),
    max: formatNumber(max(readings, (reading) => reading.windKmh)),
    gust: formatNumber(max(readings, (reading) => reading.gustKmh)),
  });
  const valueSummaries = valuePanels.map(({ titleKey, unit, getValue }) =>
    t('history.valueSummary', {
      title: t(`history.panels.${titleKey}`),
      min: formatNumber(min(readings, getValue), 1),
      max: formatNumber(max(readings, getValue), 1),
      unit,
    }),
  );
  return [windSummary, ...valueSummaries].join(' ');
}
