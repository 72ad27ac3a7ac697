import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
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
      <View style={styles.texts}>
        <AppText variant="titleSmall" weight={isChecked ? 'bold' : 'regular'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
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
  texts: { flex: 1 },
});
