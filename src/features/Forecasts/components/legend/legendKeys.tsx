import { MISSING_CELL_COLORS } from '@favonio/domain';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useThemeColors } from '@/hooks/useThemeColors';

function LegendKey({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={18} height={12} aria-hidden>
        {children}
      </Svg>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Row>
  );
}

export function HatchKey({ label }: { label: string }) {
  return (
    <LegendKey label={label}>
      <Rect width={18} height={12} rx={3} fill={MISSING_CELL_COLORS.background} />
      <Path d="M0 7L7 0M1 12L13 0M7 12L18 1M13 12L18 7" stroke={MISSING_CELL_COLORS.stripe} strokeWidth={1.3} />
    </LegendKey>
  );
}

export function LineKey({ label, isDashed }: { label: string; isDashed: boolean }) {
  const colors = useThemeColors();
  return (
    <LegendKey label={label}>
      <Path d="M0 6H16" stroke={colors.textPrimary} strokeWidth={1.3} strokeDasharray={isDashed ? '4 2' : undefined} />
    </LegendKey>
  );
}
