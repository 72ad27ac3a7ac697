import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

/** A band of the column in which the data lists no volume. */
export function EmptyBand({ bottom, height }: { bottom: number; height: number }) {
  const { t } = useTranslation('airspace');
  return (
    <View aria-hidden style={[styles.band, { bottom, height }]}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('column.notListed')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
});
