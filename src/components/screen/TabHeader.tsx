import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { Row } from '../Row';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab: a large title. */
export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: layout.screenPadding, paddingVertical: spacing.xs },
  title: { flex: 1 },
});
