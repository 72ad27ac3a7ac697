import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: spacing.xs, bottom: spacing.xs };

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodySmall"
              weight="bold"
              align="center"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touchTarget,
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.segment,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
