import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { brandGradient, palette } from '@/constants/colors';
import { spacing } from '@/constants/layout';

const MUTED_GRADIENT = [palette.neutral900, palette.neutral500] as const;
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

const WING_PATH =
  'M176 470C196 250 560 96 846 322C858 332 850 350 834 346C610 284 380 330 202 482C190 492 175 485 176 470Z';

interface BrandPanelProps {
  title: string;
  /** Grey in place of green. */
  isMuted?: boolean;
  badge?: ReactNode;
  children?: ReactNode;
}

function LogoSymbol() {
  return (
    <Svg width={32} height={30} viewBox="160 190 710 640" aria-hidden>
      <G fill={palette.white}>
        <Path d={WING_PATH} />
        <Path d="M545 814L690 576L860 814Z" opacity={0.6} />
        <Path d="M196 814L480 436L720 814Z" />
      </G>
    </Svg>
  );
}

function MountainBackdrop() {
  return (
    <Svg width={240} height={124} style={styles.backdrop} aria-hidden>
      <G fill={palette.white} fillOpacity={0.07}>
        <Path d="M0 124L98 38L126 64L178 0L240 68V124Z" />
        <Path d="M58 124L138 66L166 86L206 56L240 82V124Z" />
      </G>
    </Svg>
  );
}

/** The upper part of the membership card. Its colours are the same in both themes. */
export function BrandPanel({ title, isMuted = false, badge, children }: BrandPanelProps) {
  const { t } = useTranslation();
  const colors = isMuted ? MUTED_GRADIENT : brandGradient;
  return (
    <LinearGradient colors={colors} start={GRADIENT_START} end={GRADIENT_END} style={styles.panel}>
      <MountainBackdrop />
      <Row justify="space-between" isWrapping style={styles.header}>
        <Row>
          <LogoSymbol />
          <AppText variant="metricSmall" style={styles.text}>
            {t('appName')}
          </AppText>
        </Row>
        {badge}
      </Row>
      <AppText variant="metricLarge" style={styles.text}>
        {title}
      </AppText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.xl },
  backdrop: { position: 'absolute', right: 0, bottom: 0 },
  header: { marginBottom: spacing.sm },
  text: { color: palette.white },
});
