import type { AssessmentReason, DaySummary } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useWindLimits } from '@/core/models/WindLimits/WindLimits';

export function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

/** "Paraglider limits", or "Your limits" once a value is adjusted. */
export function useLimitsLabel(): string {
  const { t } = useTranslation('assessment');
  const { presetName, isCustom } = useWindLimits();
  return t(`limits.${isCustom ? 'custom' : presetName}`);
}

export function useAssessmentTexts() {
  const { t } = useTranslation('assessment');

  /** "Wind suits 12–17", or the main reason against the day. */
  function formatSummary(summary: DaySummary): string {
    if ('window' in summary) {
      const { startHour, endHour } = summary.window;
      return t(`window.${summary.suitability}`, { start: formatHour(startHour), end: formatHour(endHour) });
    }
    return summary.suitability === 'unknown' ? t('suitability.unknown') : t(`factor.${summary.factor}`);
  }

  /** One sentence for each distinct reason. */
  function formatReasons(reasons: AssessmentReason[]): string {
    if (reasons.length === 0) {
      return t('withinLimits');
    }
    return [...new Set(reasons.map(({ factor, value }) => t(`reason.${factor}`, { value })))].join(' ');
  }

  return { formatSummary, formatReasons };
}
