import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { LoadingState } from '@/components/states/LoadingState';
import { Skeleton } from '@/components/states/Skeleton';
import { radius, shadow, size, spacing } from '@/constants/layout';

import type { ForecastView } from '../hooks/useForecastView';
import { Legend } from './legend/Legend';
import { LevelPicker } from './LevelPicker';
import { TimeControls } from './timeline/TimeControls';
import { TimeHeading } from './timeline/TimeHeading';

export function ForecastPanel({ view }: { view: ForecastView }) {
  const { productId, run, labelTime } = view;
  return (
    <Card style={styles.panel}>
      <LevelPicker selection={view.selection} />
      <Legend layerIds={view.legendLayerIds} />
      {run && labelTime !== undefined && (
        <>
          <Divider />
          <TimeHeading productId={productId} run={run} time={labelTime} />
          <TimeControls view={view} />
        </>
      )}
      {!run && view.isLoading && <TimelineSkeleton />}
    </Card>
  );
}

function TimelineSkeleton() {
  return (
    <>
      <Divider />
      <LoadingState>
        <Skeleton width="50%" height={20} />
        <Row gap="md">
          <Skeleton width={size.touchTarget} height={size.touchTarget} borderRadius={radius.pill} />
          <View style={styles.track}>
            <Skeleton height={8} />
          </View>
        </Row>
      </LoadingState>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingVertical: spacing.md, boxShadow: shadow.floating },
  track: { flex: 1 },
});
