import { radius, shadow, size, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = (size.touchTarget - size.chip) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when exactly one chip of a group is selected. */
  role?: 'checkbox' | 'radio';
  /** For chips above a map, which share the width of their row. */
  isFloating?: boolean;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', isFloating = false }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="check" size={15} color="primaryText" />}
      <AppText variant="bodySmall" weight="bold" color={isSelected ? 'primaryText' : 'textPrimary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderColor: colors.surface,
    boxShadow: shadow.floating,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
