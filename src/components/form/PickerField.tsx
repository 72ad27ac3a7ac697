import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { radius, size, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from '../AppText';
import { FormField, type FormFieldProps } from '../FormField';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface PickerControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

type PickerFieldProps<Value> = PickerControlProps<Value> & Pick<FormFieldProps, 'hint' | 'error'>;

/** A choice of one option with the platform's picker: a wheel that expands on iOS, a menu elsewhere. */
export function PickerField<Value extends string>({ hint, error, ...controlProps }: PickerFieldProps<Value>) {
  const styles = useStyles();
  return (
    <FormField label={controlProps.label} hint={hint} error={error}>
      <View style={[styles.frame, error !== undefined && styles.invalid]}>
        {Platform.OS === 'ios' ? <CollapsiblePicker {...controlProps} /> : <NativePicker {...controlProps} />}
      </View>
    </FormField>
  );
}

function NativePicker<Value extends string>({ label, options, selectedValue, onSelect }: PickerControlProps<Value>) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={selectedValue}
      onValueChange={(value) => onSelect(value)}
      dropdownIconColor={colors.textSecondary}
      style={styles.picker}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

function CollapsiblePicker<Value extends string>(props: PickerControlProps<Value>) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.selectedValue)?.label;

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Touchable
        aria-label={props.label}
        aria-valuetext={selectedLabel}
        aria-expanded={isExpanded}
        onPress={toggleWheel}
        style={styles.summary}
      >
        <AppText variant="titleSmall" weight="regular" style={styles.summaryText}>
          {selectedLabel}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && <NativePicker {...props} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  picker: {
    minHeight: size.input,
    marginHorizontal: spacing.md,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  wheelItem: { color: colors.textPrimary, fontFamily: fontFamilies.regular, fontSize: 18 },
  summary: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  summaryText: { flex: 1 },
}));
