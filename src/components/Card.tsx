import { View, type ViewProps } from 'react-native';

import { layout, radius, shadow, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface CardProps extends ViewProps {
  /** For a card of ListRows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: layout.cardPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
}));
