import { StyleSheet, View } from 'react-native';

import type { FontWeight } from '@/constants/typography';

import { AppText } from './AppText';

interface RowTextsProps {
  title: string;
  subtitle?: string;
  titleWeight?: FontWeight;
}

/** The title and subtitle of a row. They take the width that its other parts leave. */
export function RowTexts({ title, subtitle, titleWeight = 'medium' }: RowTextsProps) {
  return (
    <View style={styles.texts}>
      <AppText variant="titleSmall" weight={titleWeight}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="bodySmall" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
