import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { RowTexts } from './RowTexts';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'check-circle', unchecked: 'circle' },
  checkbox: { checked: 'check-square', unchecked: 'square' },
} satisfies Record<string, { checked: IconName; unchecked: IconName }>;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, title, subtitle, isChecked, isDisabled, onPress }: ChoiceRowProps) {
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      <RowTexts title={title} subtitle={subtitle} titleWeight={isChecked ? 'bold' : 'regular'} />
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={22}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
