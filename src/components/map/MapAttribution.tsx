import { creditSchema, DAY_MS, TILE_LAYERS } from '@favonio/domain';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createApiQuery } from '@/core/cache/createApiQuery';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from '../AppText';

const mapCreditQuery = createApiQuery({
  path: '/map-credit',
  schema: creditSchema,
  retention: 'permanent',
  refreshIntervalMs: DAY_MS,
});

/** Credits the base map, followed by the sources of the layers above it. The parent positions it. */
export function MapAttribution({ additionalCredits = [] }: { additionalCredits?: string[] }) {
  const styles = useStyles();
  const baseMapCredit = useCachedQuery(mapCreditQuery).data ?? TILE_LAYERS.nationalMap.credit;
  return (
    <View style={styles.pill}>
      <AppText variant="axisLabel" weight="regular" maxFontSizeMultiplier={1.2}>
        {[baseMapCredit.text, ...additionalCredits].join(' · ')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.segment,
    backgroundColor: colors.surface,
    opacity: 0.85,
    pointerEvents: 'none',
  },
}));
