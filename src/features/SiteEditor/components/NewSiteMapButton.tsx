import { canCreateSites, type Position } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useCurrentMember } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

/** `getPosition` returns the map's centre, where the new site starts. */
export function NewSiteMapButton({ getPosition }: { getPosition: () => Position }) {
  const { t } = useTranslation('siteEditor');
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  if (!canCreateSites(member)) {
    return null;
  }
  return (
    <IconButton
      icon="plus"
      variant="floating"
      label={t('site.new')}
      onPress={() => navigation.navigate('SiteEditor', getPosition())}
    />
  );
}
