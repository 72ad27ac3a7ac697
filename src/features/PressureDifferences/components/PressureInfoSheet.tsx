import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/overlays/Sheet';

const TOPICS = ['direction', 'thresholds', 'bise', 'measurement'] as const;

export function PressureInfoSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('pressure');
  return (
    <Sheet title={t('info.title')} onClose={onClose}>
      {TOPICS.map((topic) => (
        <View key={topic}>
          <AppText role="heading" variant="titleSmall">
            {t(`info.${topic}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`info.${topic}.text`)}</AppText>
        </View>
      ))}
      <Callout tone="warning" icon="alert-triangle" message={t('info.warning')} />
    </Sheet>
  );
}
