import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppSlider } from '@/components/AppSlider';
import { AppText } from '@/components/AppText';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { setAirspaceBelow, useLayerStore } from '../../stores/layerStore';

const MIN_ALTITUDE_M = 1000;
const ALTITUDE_STEP_M = 500;
const TICK_ALTITUDES_M = [1000, 2000, 3000, 4000];
/** The slider's last step, which stands for all airspace. */
const UNLIMITED_VALUE = 5000;

export function AirspaceBelowSlider() {
  const { t } = useTranslation('liveMap');
  const styles = useStyles();
  const altitudeM = useLayerStore((settings) => settings.airspaceBelowM);
  // The native slider keeps its own value, and jumps if it receives another during a drag.
  const [initialValue] = useState(altitudeM ?? UNLIMITED_VALUE);
  const allLabel = t('airspaceBelow.all');

  return (
    <View style={styles.panel}>
      <Row justify="space-between" isWrapping>
        <AppText weight="medium">{t('airspaceBelow.label')}</AppText>
        {altitudeM === null ? (
          <AppText variant="metricSmall">{allLabel}</AppText>
        ) : (
          <Metric value={String(altitudeM)} unit="m" />
        )}
      </Row>
      <AppSlider
        accessibilityLabel={t('airspaceBelow.label')}
        accessibilityValue={{ text: altitudeM === null ? allLabel : `${altitudeM} m` }}
        minimumValue={MIN_ALTITUDE_M}
        maximumValue={UNLIMITED_VALUE}
        step={ALTITUDE_STEP_M}
        value={initialValue}
        style={styles.slider}
        onValueChange={(value) => setAirspaceBelow(value === UNLIMITED_VALUE ? null : value)}
      />
      <Row justify="space-between" aria-hidden style={styles.ticks}>
        {[...TICK_ALTITUDES_M, allLabel].map((tickLabel) => (
          <AppText key={tickLabel} variant="axisLabel" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {tickLabel}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  slider: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  ticks: { pointerEvents: 'none' },
}));
