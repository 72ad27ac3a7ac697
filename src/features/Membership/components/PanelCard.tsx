import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { layout, spacing } from '@/constants/layout';

interface PanelCardProps {
  panel: ReactNode;
  children: ReactNode;
}

/** A card whose `panel` reaches its edges, above padded content. */
export function PanelCard({ panel, children }: PanelCardProps) {
  return (
    <Card style={styles.card}>
      {panel}
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: layout.cardPadding },
});
