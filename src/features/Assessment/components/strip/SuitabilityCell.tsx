import type { Suitability } from '@favonio/domain';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { palette } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface SuitabilityCellProps {
  suitability: Suitability | 'past';
  style?: StyleProp<ViewStyle>;
}

/** A result as colour and symbol. Decorative: its container carries the label. */
export function SuitabilityCell({ suitability, style }: SuitabilityCellProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cell, styles[suitability], style]}>
      {suitability === 'suitable' && <Icon name="check" size={13} fixedColor={palette.white} />}
      {suitability === 'unsuitable' && <Icon name="x" size={12} color="error" />}
      {suitability === 'marginal' && (
        <AppText variant="caption" weight="black" allowFontScaling={false} style={styles.marginalSymbol}>
          !
        </AppText>
      )}
      {suitability === 'unknown' && (
        <AppText variant="axisLabel" weight="bold" color="textSecondary" allowFontScaling={false}>
          ?
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { minWidth: 18, height: 18, alignItems: 'center', justifyContent: 'center', borderRadius: radius.cell },
  suitable: { backgroundColor: palette.green700 },
  marginal: { backgroundColor: palette.amber400 },
  unsuitable: { backgroundColor: colors.errorBand },
  unknown: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  past: { backgroundColor: colors.surfaceMuted },
  marginalSymbol: { color: palette.neutral950 },
}));
