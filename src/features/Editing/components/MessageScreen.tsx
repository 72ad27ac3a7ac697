import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { spacing } from '@/constants/layout';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
}

/** Replaces a screen that cannot be shown, and says why. */
export function MessageScreen({ screenTitle, ...emptyStateProps }: MessageScreenProps) {
  return (
    <ScrollScreen header={<ScreenHeader title={screenTitle} />} isRefreshable>
      <Card style={styles.card}>
        <EmptyState {...emptyStateProps} />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxl },
});
