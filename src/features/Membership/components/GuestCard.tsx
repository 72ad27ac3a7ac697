import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { BrandPanel } from './BrandPanel';
import { PanelCard } from './PanelCard';

const MEMBER_FEATURES = [
  { icon: 'credit-card', textKey: 'guest.card' },
  { icon: 'star', textKey: 'guest.favourites' },
  { icon: 'lock', textKey: 'guest.notes' },
] as const;

export function GuestCard() {
  const { t } = useTranslation(['membership', 'signIn']);
  const navigation = useAppNavigation();
  return (
    <PanelCard panel={<BrandPanel title={t('guest.title')} />}>
      {MEMBER_FEATURES.map(({ icon, textKey }) => (
        <Row key={textKey} gap="md">
          <IconDisc diameter={36} background="primaryContainer">
            <Icon name={icon} />
          </IconDisc>
          <AppText weight="medium" style={styles.text}>
            {t(textKey)}
          </AppText>
        </Row>
      ))}
      <Button label={t('signIn:title')} icon="log-in" onPress={() => navigation.navigate('SignIn')} />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
