import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { Row } from '../Row';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the right edge. */
  actions?: ReactNode;
}

/** The header of a pushed screen: back button and centred title. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps) {
  // The back button's side grows to the actions' width, which centres the title unless it needs that room.
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <Row gap="xs" style={styles.header}>
      <View style={[styles.side, styles.backSide, { maxWidth: Math.max(actionsWidth, size.touchTarget) }]}>
        <BackButton />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="titleLarge" align="center" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  side: { minWidth: size.touchTarget, flexDirection: 'row' },
  backSide: { flexGrow: 100 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
