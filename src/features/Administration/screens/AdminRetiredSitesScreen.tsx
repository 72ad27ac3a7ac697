import type { Site } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '@/core/models/Member/Member';
import { useRetiredSites } from '@/core/models/Site/Site';
import { HintText } from '@/features/Editing/components/HintText';
import { getEntityName } from '@/features/Editing/lists/getEntityName';
import { SearchableList } from '@/features/Editing/lists/SearchableList';

import { AdminListScreen } from '../components/AdminListScreen';
import { RestoreSiteDialog } from '../retiredSites/RestoreSiteDialog';
import { RetiredSiteRow } from '../retiredSites/RetiredSiteRow';

export function AdminRetiredSitesScreen() {
  const { t } = useTranslation('administration');
  const member = useCurrentMember();
  const sites = useRetiredSites();
  const [siteToRestore, setSiteToRestore] = useState<Site | null>(null);
  return (
    <AdminListScreen title={t('retiredSites.title')}>
      <SearchableList
        resource={sites}
        errorTitle={t('retiredSites.loadFailed')}
        emptyState={{ icon: 'archive', ...t('retiredSites.empty', { returnObjects: true }) }}
        searchPlaceholder={t('retiredSites.search')}
        getSearchText={getEntityName}
        header={<HintText>{t('retiredSites.hint')}</HintText>}
        renderRow={(site) => <RetiredSiteRow site={site} onRestore={() => setSiteToRestore(site)} />}
      />
      {siteToRestore && member && (
        <RestoreSiteDialog site={siteToRestore} memberId={member.id} onClose={() => setSiteToRestore(null)} />
      )}
    </AdminListScreen>
  );
}
