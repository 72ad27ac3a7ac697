import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useBriefingChanges, type SavedBriefing } from '@/core/models/Briefing/Briefing';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatMegabytes } from '@/utils/formatNumbers';

interface SavedBriefingRowProps {
  briefing: SavedBriefing;
  /** The sites that the pilot expects the briefing to hold. */
  siteIds?: string[];
}

function describeOmission({ selection, parts }: SavedBriefing, siteIds: string[], t: TFunction<'briefing'>) {
  const missingSiteCount = siteIds.filter((siteId) => !selection.siteIds.includes(siteId)).length;
  if (missingSiteCount > 0) {
    return t('missingSites', { count: missingSiteCount });
  }
  return parts.some((part) => part.syncedAtMs === null) ? t('incomplete') : null;
}

/** Age, size and change count of the saved briefing. It opens the details. */
export function SavedBriefingRow({ briefing, siteIds = [] }: SavedBriefingRowProps) {
  const { t } = useTranslation('briefing');
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const changeCount = useBriefingChanges(briefing).changes.length;
  const omission = describeOmission(briefing, siteIds, t);
  return (
    <ListRow
      icon={omission === null ? 'smartphone' : 'alert-triangle'}
      title={t('savedAgo', { age: formatAge(nowMs - briefing.savedAtMs) })}
      subtitle={omission ?? t('sizeOnPhone', { size: formatMegabytes(briefing.sizeBytes) })}
      trailing={changeCount > 0 ? <Badge tone="warning" label={t('changeCount', { count: changeCount })} /> : undefined}
      onPress={() => navigation.navigate('Briefing')}
    />
  );
}
