import { StyleSheet } from 'react-native';

import { radius, size, spacing } from '@/constants/layout';
import { toneColors, type Tone } from '@/constants/tones';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Stretches in a column: put it in a Row. */
export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useThemeColors();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="overline" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: size.badge, maxWidth: '100%', paddingHorizontal: spacing.sm, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
