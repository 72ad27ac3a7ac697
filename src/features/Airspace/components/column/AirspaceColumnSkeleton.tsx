import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/states/Skeleton';
import { radius, spacing } from '@/constants/layout';

import { AXIS_WIDTH } from './columnLayout';

export function AirspaceColumnSkeleton() {
  return (
    <>
      <Skeleton height={68} borderRadius={radius.button} />
      <View style={styles.column}>
        <Skeleton height={52} />
        <Skeleton height={96} />
        <Skeleton height={32} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingLeft: AXIS_WIDTH },
});
