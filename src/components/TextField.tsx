import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { radius, size, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

import { FormField, type FormFieldProps } from './FormField';

interface TextFieldProps extends TextInputProps, Omit<FormFieldProps, 'children'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, detail, style, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error} detail={detail}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: size.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
