import { getNoticePeriod, type NoticeInput } from '@favonio/domain';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { FormSection } from '@/features/Editing/form/FormSection';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import type { DateRange } from '../calendar/dateRange';
import { DateRangePicker } from '../calendar/DateRangePicker';

export function ValiditySection({ control }: { control: Control<NoticeInput> }) {
  const { t } = useTranslation('siteEditor');
  const { formatDate } = useFormatters();
  const { value: validFrom, onChange: setValidFrom } = useController({ control, name: 'validFrom' }).field;
  const { value: validTo, onChange: setValidTo } = useController({ control, name: 'validTo' }).field;
  const period = getNoticePeriod({ validFrom, validTo }, useToday());

  function applyRange({ start, end }: DateRange) {
    setValidFrom(start);
    setValidTo(end);
  }

  return (
    <FormSection title={t('notice.validity')} icon="calendar">
      <DateRangePicker range={{ start: validFrom, end: validTo }} onChange={applyRange} />
      <Callout
        tone={period === 'past' ? 'warning' : 'info'}
        icon={period === 'past' ? 'eye-off' : 'eye'}
        message={t(`notice.visibility.${period}`, {
          start: formatDate(validFrom, 'dayAndMonth'),
          end: formatDate(validTo, 'dayAndMonth'),
        })}
      />
    </FormSection>
  );
}
