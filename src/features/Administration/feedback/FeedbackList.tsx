import type { FeedbackFilter } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedbackList } from '@/core/models/Administration/Administration';
import { ResourceList } from '@/features/Editing/lists/ResourceList';

import { NextPageButton } from '../components/NextPageButton';
import { FeedbackCard } from './FeedbackCard';
import { FeedbackFilterBar } from './FeedbackFilterBar';

export function FeedbackList() {
  const { t } = useTranslation('administration');
  const [filter, setFilter] = useState<FeedbackFilter>({ status: 'new', category: null });
  const feedback = useFeedbackList(filter);
  return (
    <ResourceList
      resource={feedback}
      errorTitle={t('feedback.loadFailed')}
      emptyState={{ icon: 'inbox', ...t('feedback.empty', { returnObjects: true }) }}
      toolbar={<FeedbackFilterBar filter={filter} onChange={setFilter} />}
      footer={<NextPageButton list={feedback} />}
      // The key stops FlashList from reusing a card, with its pending write, for another item.
      renderItem={({ item }) => <FeedbackCard key={item.id} feedback={item} />}
    />
  );
}
