import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { Touchable } from '@/components/Touchable';
import { size, spacing } from '@/constants/layout';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useClub } from '@/core/models/Club/Club';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

export function ClubLink({ clubId }: { clubId: string }) {
  const { t } = useTranslation('sites');
  const navigation = useAppNavigation();
  return (
    <AsyncPanel
      resource={omitOfflineLabel(useClub(clubId))}
      errorTitle={t('club.loadFailed')}
      skeleton={<Skeleton width="60%" height={20} />}
      empty={<AppText color="textSecondary">{t('club.unknownTitle')}</AppText>}
    >
      {(club) => (
        <Touchable style={styles.link} onPress={() => navigation.navigate('Club', { clubId }, { pop: true })}>
          <AppText variant="titleSmall" style={styles.name}>
            {club.name}
          </AppText>
          <Icon name="chevron-right" size={20} />
        </Touchable>
      )}
    </AsyncPanel>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  name: { flex: 1 },
});
