import type { Member, Site, SiteInput } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { EditorScreen } from '@/features/Editing/form/EditorScreen';
import { RemoveButton } from '@/features/Editing/form/RemoveButton';

import { ManageNoticesButton } from '../components/ManageNoticesButton';
import { useSiteForm } from '../hooks/useSiteForm';
import { BasicsSection } from './BasicsSection';
import { ConflictCard } from './ConflictCard';
import { InformationSection } from './InformationSection';
import { LandingsSection } from './LandingsSection';
import { OrientationsSection } from './OrientationsSection';
import { PositionSection } from './PositionSection';
import { StatusSection } from './StatusSection';

interface SiteFormProps {
  member: Member;
  initialValues: SiteInput;
  /** Undefined for a new site. */
  site?: Site;
}

export function SiteForm({ member, initialValues, site }: SiteFormProps) {
  const { t } = useTranslation('siteEditor');
  const navigation = useAppNavigation();
  const editor = useSiteForm(initialValues, site, member.id);
  const { form, baseSite, conflictingSite } = editor;

  function openSiteDetail() {
    const params = { siteId: baseSite.id };
    if (site) {
      navigation.popTo('SiteDetail', params);
    } else {
      navigation.replace('SiteDetail', params);
    }
  }

  return (
    <EditorScreen
      title={t(site ? 'site.edit' : 'site.new')}
      subtitle={site?.name}
      form={form}
      saveValues={editor.saveValues}
      successMessage={t('site.saved')}
      onClose={openSiteDetail}
    >
      {conflictingSite && (
        <ConflictCard baseSite={baseSite} currentSite={conflictingSite} onAccept={editor.rebaseForm} />
      )}
      {/* Closing a site is the most urgent edit, so an existing site shows its status first. */}
      {site && (
        <StatusSection>
          <ManageNoticesButton site={site} />
        </StatusSection>
      )}
      <BasicsSection member={member} isNewSite={!site} />
      <PositionSection />
      <OrientationsSection />
      <LandingsSection siteId={baseSite.id} />
      <InformationSection />
      {!site && <StatusSection />}
      {site && baseSite.status !== 'retired' && (
        <RemoveButton
          icon="archive"
          texts={t('retire', { name: site.name, returnObjects: true })}
          sendWrite={editor.retireSite}
        />
      )}
    </EditorScreen>
  );
}
