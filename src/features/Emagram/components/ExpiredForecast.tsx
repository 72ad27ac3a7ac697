import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';

/** Replaces the chart of a stored profile whose hours have all passed. */
export function ExpiredForecast() {
  const { t } = useTranslation('emagram');
  return <EmptyState icon="clock" title={t('expired.title')} message={t('expired.message')} />;
}
