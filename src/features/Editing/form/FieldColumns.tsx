import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';

/** Two short fields side by side. */
export function FieldColumns({ children: [leftField, rightField] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.column}>{leftField}</View>
      <View style={styles.column}>{rightField}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
