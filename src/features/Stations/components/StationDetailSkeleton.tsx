import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/states/Skeleton';
import { radius, spacing } from '@/constants/layout';

import { COMPASS_SIZE } from './WindCompass';

export function StationDetailSkeleton() {
  return (
    <>
      <Card>
        <Row>
          <View style={styles.texts}>
            <Skeleton width="70%" height={12} />
            <Skeleton width="85%" height={64} />
            <Skeleton width="60%" height={16} />
          </View>
          <Skeleton width={COMPASS_SIZE} height={COMPASS_SIZE} borderRadius={radius.pill} />
        </Row>
        <Skeleton width="45%" height={14} />
      </Card>
      <Row justify="space-between">
        <Skeleton width="31%" height={70} borderRadius={radius.card} />
        <Skeleton width="31%" height={70} borderRadius={radius.card} />
        <Skeleton width="31%" height={70} borderRadius={radius.card} />
      </Row>
      <Card>
        <Skeleton width="35%" height={14} />
        <Skeleton height={260} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.md },
});
