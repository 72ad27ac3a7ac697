import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { radius, shadow, size, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a field above a map. */
  isFloating?: boolean;
  trailing?: ReactNode;
}

export function SearchField({ isFloating = false, trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Row style={[styles.field, isFloating && styles.floating]}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    gap: 0,
    minHeight: size.input,
    paddingLeft: spacing.lg,
    paddingRight: 2,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.surface, boxShadow: shadow.floating },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
