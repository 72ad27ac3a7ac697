import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';

import { DividedList } from '../DividedList';
import { Row } from '../Row';
import { Skeleton } from './Skeleton';

/** The placeholder for a list of ListRows. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <DividedList>
      {range(rowCount).map((rowIndex) => (
        <Row key={rowIndex} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <View style={styles.texts}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="72%" height={10} />
          </View>
          <Skeleton width={56} height={24} />
        </Row>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
