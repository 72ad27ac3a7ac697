import { canEditSite, type Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { radius, shadow, size } from '@/constants/layout';
import { useCurrentMember } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

export function EditSiteButton({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  if (!canEditSite(member, site)) {
    return null;
  }
  return (
    <Button
      label={t('actions.edit')}
      icon="edit-2"
      variant="secondary"
      onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
      style={styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { minHeight: size.touchTarget, borderRadius: radius.pill, borderWidth: 0, boxShadow: shadow.floating },
});
