import { FEEDBACK_CATEGORIES, FEEDBACK_STATUSES, type FeedbackFilter } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';

interface FeedbackFilterBarProps {
  filter: FeedbackFilter;
  onChange: (filter: FeedbackFilter) => void;
}

export function FeedbackFilterBar({ filter, onChange }: FeedbackFilterBarProps) {
  const { t } = useTranslation('administration');
  return (
    <>
      <SegmentedControl
        options={FEEDBACK_STATUSES.map((status) => ({ value: status, label: t(`feedback.statuses.${status}`) }))}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
      />
      <Row role="radiogroup" aria-label={t('feedback.category')} isWrapping>
        {[null, ...FEEDBACK_CATEGORIES].map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`feedback.categories.${category ?? 'all'}`)}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </Row>
    </>
  );
}
