import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconDisc } from '../IconDisc';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** A Button for the next step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconDisc diameter={72} background="primaryContainer">
        <Icon name={icon} size={32} />
      </IconDisc>
      <View style={styles.texts}>
        <AppText role="heading" variant="titleMedium" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, padding: spacing.sm },
  texts: { gap: spacing.xs, alignSelf: 'stretch' },
});
