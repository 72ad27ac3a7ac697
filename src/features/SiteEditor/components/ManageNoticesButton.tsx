import { canEditSite, type Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useCurrentMember } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

export function ManageNoticesButton({ site }: { site: Site }) {
  const { t } = useTranslation('siteEditor');
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  if (!canEditSite(member, site)) {
    return null;
  }
  return (
    <Button
      label={t('notices.manage')}
      icon="info"
      variant="secondary"
      onPress={() => navigation.navigate('SiteNotices', { siteId: site.id })}
    />
  );
}
