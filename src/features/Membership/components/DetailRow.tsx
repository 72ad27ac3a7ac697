import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
}

export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <Row accessible gap="lg" align="flex-start" justify="space-between" style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText weight="medium" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
