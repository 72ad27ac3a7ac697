import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useClub } from '@/core/models/Club/Club';
import { ActionRow } from '@/features/Editing/lists/ActionRow';
import { SiteRow } from '@/features/Sites/components/SiteRow';

interface RetiredSiteRowProps {
  site: Site;
  onRestore: () => void;
}

export function RetiredSiteRow({ site, onRestore }: RetiredSiteRowProps) {
  const { t } = useTranslation('administration');
  const club = useClub(site.clubId).data;
  const restoreButton = (
    <IconButton
      icon="rotate-ccw"
      variant="muted"
      label={t('retiredSites.restore.title', { name: site.name })}
      onPress={onRestore}
    />
  );
  return (
    <ActionRow actions={restoreButton}>
      <SiteRow site={site} subtitle={club?.name} trailing={false} />
    </ActionRow>
  );
}
