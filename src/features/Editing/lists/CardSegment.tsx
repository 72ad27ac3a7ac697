import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { layout, radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface CardSegmentProps {
  rowIndex: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list. Together the rows look like one Card. */
export function CardSegment({ rowIndex, rowCount, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, rowIndex === 0 && styles.first, rowIndex === rowCount - 1 && styles.last]}>
      {rowIndex > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    paddingHorizontal: layout.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
