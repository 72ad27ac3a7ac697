import type { IsoDate, Notice } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { useFormatters } from '@/hooks/useFormatters';

function haveSamePrefix(first: IsoDate, second: IsoDate, prefixPattern: 'YYYY' | 'YYYY-MM'): boolean {
  return second.startsWith(first.slice(0, prefixPattern.length));
}

/** Leaves out what both dates share: "12 to 25 April". */
function selectDatePatterns({ validFrom, validTo }: Notice) {
  if (!haveSamePrefix(validFrom, validTo, 'YYYY')) {
    return { start: 'date', end: 'date' } as const;
  }
  return { start: haveSamePrefix(validFrom, validTo, 'YYYY-MM') ? 'day' : 'dayAndMonth', end: 'dayAndMonth' } as const;
}

export function NoticeCallout({ notice }: { notice: Notice }) {
  const { t } = useTranslation('sites');
  const { formatDate } = useFormatters();
  const patterns = selectDatePatterns(notice);
  const start = formatDate(notice.validFrom, patterns.start);
  const end = formatDate(notice.validTo, patterns.end);
  const rangeKey = patterns.start === 'day' ? 'notices.dayRange' : 'notices.dateRange';
  const title =
    notice.validFrom === notice.validTo ? t('notices.singleDay', { date: end }) : t(rangeKey, { start, end });
  return (
    <Callout tone="info" icon="info" title={title}>
      <AppText>{notice.text}</AppText>
    </Callout>
  );
}
