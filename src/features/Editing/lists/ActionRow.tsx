import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

interface ActionRowProps {
  /** IconButtons. */
  actions: ReactNode;
  children: ReactNode;
}

/** Puts buttons beside a pressable row. Inside the row, screen readers could not reach them. */
export function ActionRow({ actions, children }: ActionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  content: { flex: 1 },
});
