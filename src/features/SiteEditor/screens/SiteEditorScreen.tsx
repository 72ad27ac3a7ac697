import { canCreateSites, createNewSiteInput, siteInputSchema } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/core/navigation/routes';
import { AccessGuard } from '@/features/Editing/components/AccessGuard';

import { EditableSiteLoader } from '../components/EditableSiteLoader';
import { SiteForm } from '../siteForm/SiteForm';

export function SiteEditorScreen({ route }: RootScreenProps<'SiteEditor'>) {
  const { t } = useTranslation('siteEditor');
  const { siteId, ...presetValues } = route.params ?? {};

  if (siteId === undefined) {
    return (
      <AccessGuard screenTitle={t('site.new')} requiredRole="editor" hasAccess={canCreateSites}>
        {(member) => <SiteForm member={member} initialValues={createNewSiteInput(member, presetValues)} />}
      </AccessGuard>
    );
  }
  return (
    <EditableSiteLoader screenTitle={t('site.edit')} siteId={siteId}>
      {(site, member) => <SiteForm member={member} site={site} initialValues={siteInputSchema.parse(site)} />}
    </EditableSiteLoader>
  );
}
