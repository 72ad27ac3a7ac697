import { canEditClub } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useCurrentMember } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

export function NewClubSiteButton({ clubId }: { clubId: string }) {
  const { t } = useTranslation('siteEditor');
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  if (!canEditClub(member, clubId)) {
    return null;
  }
  return (
    <Button
      label={t('site.new')}
      icon="plus"
      variant="secondary"
      onPress={() => navigation.navigate('SiteEditor', { clubId })}
    />
  );
}
