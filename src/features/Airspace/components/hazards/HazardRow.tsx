import { getOrientation } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { radius } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDistance } from '@/utils/formatNumbers';

import { AirspaceSymbol } from '../AirspaceSymbol';
import type { HazardDescription } from './describeHazards';

/** Below this distance, a bearing is finer than the press that it is measured from. */
const MIN_BEARING_DISTANCE_M = 10;

export function HazardRow({ hazard }: { hazard: HazardDescription }) {
  const { t } = useTranslation('airspace');
  const { formatCompassPoint } = useFormatters();
  const styles = useStyles();
  const { symbolKind, title, details, proximity } = hazard;
  const { distanceM, bearingDeg } = proximity;
  const location =
    bearingDeg === null || distanceM < MIN_BEARING_DISTANCE_M
      ? t('hazards.here')
      : `${formatDistance(distanceM)} ${formatCompassPoint(getOrientation(bearingDeg))}`;

  return (
    <Row accessible role="group" aria-label={[title, ...details, location].join(', ')} gap="md">
      <View style={styles.symbol}>
        <AirspaceSymbol kind={symbolKind} />
      </View>
      <View style={styles.texts}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
      <AppText weight="bold" align="right" style={styles.location}>
        {location}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  symbol: { padding: 7, borderRadius: radius.button, backgroundColor: colors.surfaceMuted },
  texts: { flex: 1 },
  location: { maxWidth: '30%' },
}));
