import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useBriefingChanges, type SavedBriefing } from '@/core/models/Briefing/Briefing';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatMegabytes } from '@/utils/formatNumbers';

/** Age, size and change count of the saved briefing. It opens the details. */
export function SavedBriefingRow({ briefing }: { briefing: SavedBriefing }) {
  const { t } = useTranslation('briefing');
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const changeCount = useBriefingChanges(briefing).changes.length;
  const isComplete = briefing.parts.every((part) => part.syncedAtMs !== null);
  return (
    <ListRow
      icon={isComplete ? 'smartphone' : 'alert-triangle'}
      title={t('savedAgo', { age: formatAge(nowMs - briefing.savedAtMs) })}
      subtitle={isComplete ? t('sizeOnPhone', { size: formatMegabytes(briefing.sizeBytes) }) : t('incomplete')}
      trailing={changeCount > 0 ? <Badge tone="warning" label={t('changeCount', { count: changeCount })} /> : undefined}
      onPress={() => navigation.navigate('Briefing')}
    />
  );
}
