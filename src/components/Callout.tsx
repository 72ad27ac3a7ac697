import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { toneColors, type Tone } from '@/constants/tones';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface CalloutProps {
  tone: Exclude<Tone, 'inverse'>;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A control at the right edge. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A tinted box for a notice, an advisory or an error. */
export function Callout({ tone, icon, title, message, action, children }: CalloutProps) {
  const colors = useThemeColors();
  const { foreground, background } = toneColors[tone];
  const toneStyle =
    tone === 'warning'
      ? { backgroundColor: colors.warningContainer, borderColor: colors.warning, borderWidth: StyleSheet.hairlineWidth }
      : { backgroundColor: colors[background] };
  return (
    <Row gap="md" align={action ? 'center' : 'flex-start'} style={[styles.callout, toneStyle]}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.texts}>
        {title ? (
          <AppText weight="bold" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant={title ? 'bodySmall' : 'body'}>{message}</AppText> : null}
        {children}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.md, borderRadius: radius.button },
  texts: { flex: 1, gap: 2 },
});
