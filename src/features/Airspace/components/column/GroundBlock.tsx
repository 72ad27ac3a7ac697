import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

const SURFACE_HEIGHT = 8;
const SURFACE_PATH = 'M0 6C12 3 22 7 34 6S44 1 50 1S60 5 70 5S90 0 100 1V8H0Z';
const MARKER_SIZE = 13;

/** The foot of the column, with the pressed point. The surface line is decorative, not a terrain profile. */
export function GroundBlock() {
  const { t } = useTranslation('airspace');
  const colors = useThemeColors();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width="100%" height={SURFACE_HEIGHT} viewBox={`0 0 100 ${SURFACE_HEIGHT}`} preserveAspectRatio="none">
        <Path d={SURFACE_PATH} fill={colors.chartTerrain} />
      </Svg>
      <View style={styles.ground}>
        <AppText variant="caption" weight="bold">
          {t('ground')}
        </AppText>
      </View>
      <View style={styles.marker} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ground: {
    // Overlaps the surface, so that pixel rounding leaves no seam.
    marginTop: -1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: radius.segment,
    borderBottomRightRadius: radius.segment,
    backgroundColor: colors.chartTerrain,
  },
  marker: {
    position: 'absolute',
    alignSelf: 'center',
    top: 1 - MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
