import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../AppText';
import { Row } from '../Row';

interface LegendEntryProps {
  label: string;
  /** Svg shapes inside an area of 18 × 12. */
  children: ReactNode;
}

export function LegendEntry({ label, children }: LegendEntryProps) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Svg width={18} height={12}>
        {children}
      </Svg>
      <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
