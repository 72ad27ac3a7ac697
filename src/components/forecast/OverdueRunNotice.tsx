import type { ForecastRun } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '../Callout';
import { useOverdueLabel } from './runLabels';

interface OverdueRunNoticeProps {
  run: ForecastRun;
  maxRunAgeMs?: number;
}

/** For the top of a screen whose ForecastSource is out of view. Draws nothing for a current run. */
export function OverdueRunNotice({ run, maxRunAgeMs }: OverdueRunNoticeProps) {
  const { t } = useTranslation('outlook');
  const overdueLabel = useOverdueLabel(run, maxRunAgeMs);
  if (overdueLabel === null) {
    return null;
  }
  return <Callout tone="warning" icon="clock" title={overdueLabel} message={t('run.overdueAdvice')} />;
}
