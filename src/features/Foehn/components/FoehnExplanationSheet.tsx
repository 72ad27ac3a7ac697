import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/overlays/Sheet';

const TOPICS = ['cause', 'sign', 'levels', 'limits'] as const;

export function FoehnExplanationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('foehn');
  return (
    <Sheet title={t('explanation.title')} onClose={onClose}>
      {TOPICS.map((topic) => (
        <View key={topic}>
          <AppText role="heading" variant="titleSmall">
            {t(`explanation.${topic}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`explanation.${topic}.text`)}</AppText>
        </View>
      ))}
    </Sheet>
  );
}
