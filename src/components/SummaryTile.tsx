import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { LoadingState } from './states/LoadingState';
import { Skeleton } from './states/Skeleton';
import { Touchable } from './Touchable';

interface SummaryTileProps {
  title: string;
  isLoading: boolean;
  accessibilityHint?: string;
  onPress: () => void;
  /** A large value and a caption. */
  children: ReactNode;
}

/** One half of the map's bottom card. */
export function SummaryTile({ title, isLoading, accessibilityHint, onPress, children }: SummaryTileProps) {
  return (
    <Touchable accessibilityHint={accessibilityHint} style={styles.tile} onPress={() => onPress()}>
      <Row gap="xs">
        <AppText variant="overline" color="textSecondary" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      {isLoading ? (
        <LoadingState>
          <Skeleton width="70%" height={24} />
          <Skeleton width="90%" height={12} />
        </LoadingState>
      ) : (
        children
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
  title: { flex: 1 },
});
