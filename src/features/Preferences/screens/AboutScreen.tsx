import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { radius } from '@/constants/layout';
import { getAppVersion } from '@/core/config/getAppVersion';
import { BrandPanel } from '@/features/Membership/components/BrandPanel';

import { CreditsCard } from '../components/CreditsCard';

const PRIVACY_TOPICS = ['tracking', 'position', 'account', 'feedback'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['about', 'common']);
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <View style={styles.banner}>
        <BrandPanel
          title={t('tagline')}
          badge={<Badge tone="positive" label={t('version', { version: getAppVersion() })} />}
        />
      </View>
      <Callout tone="warning" icon="alert-triangle" title={t('official.title')} message={t('official.message')} />
      <Card>
        <SectionHeader icon="lock" title={t('privacy.title')} />
        {PRIVACY_TOPICS.map((topic) => (
          <AppText key={topic}>{t(`privacy.${topic}`)}</AppText>
        ))}
      </Card>
      <CreditsCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, overflow: 'hidden' },
});
