import { FORECAST_LAYERS, type ForecastImageLayer, type ForecastLayerId } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';

import { getMissingCellCause, isWindAloftLayer, QUANTITY_UNITS } from '../../text/layerTexts';
import { ColorScaleBar } from './ColorScaleBar';
import { HatchKey, LineKey } from './legendKeys';

const ISOLINE_LAYER_IDS = ['isobars', 'isotherms'] as const;

/** `layerIds` are in drawing order. The legend starts with the topmost layer. */
export function Legend({ layerIds }: { layerIds: ForecastLayerId[] }) {
  const { t } = useTranslation('forecasts');
  const scales = layerIds.flatMap((layerId) => {
    const layer = FORECAST_LAYERS[layerId];
    return layer.type === 'image' ? <ScaleLegend key={layerId} layerId={layerId} layer={layer} /> : [];
  });
  const lineKeys = ISOLINE_LAYER_IDS.filter((layerId) => layerIds.includes(layerId)).map((layerId) => (
    <LineKey
      key={layerId}
      isDashed={layerId === 'isotherms'}
      label={t(`legend.${layerId}`, { interval: FORECAST_LAYERS[layerId].isolineInterval })}
    />
  ));
  return (
    <View role="group" aria-label={t('legend.title')} style={styles.legend}>
      {scales.length > 0 && <Row align="flex-end">{scales.reverse()}</Row>}
      {lineKeys.length > 0 && (
        <Row gap="md" isWrapping style={styles.wrappingRow}>
          {lineKeys}
        </Row>
      )}
    </View>
  );
}

function ScaleLegend({ layerId, layer }: { layerId: ForecastLayerId; layer: ForecastImageLayer }) {
  const { t } = useTranslation('forecasts');
  const missingCellCause = getMissingCellCause(layerId);
  const datum = isWindAloftLayer(layerId) ? ` ${t('legend.aboveSeaLevel')}` : '';
  return (
    <View style={[styles.scale, layer.colorScale.legend.type === 'bands' && styles.wideScale]}>
      <Row justify="space-between" isWrapping style={styles.wrappingRow}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.title}>
          <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.3}>
            {t(`layers.${layerId}`)}
          </AppText>
          {`${datum} · ${QUANTITY_UNITS[layer.quantity]}`}
        </AppText>
        {missingCellCause && <HatchKey label={t(`missingCells.${missingCellCause}`)} />}
      </Row>
      <ColorScaleBar scale={layer.colorScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  scale: { flex: 1, gap: spacing.xs },
  wideScale: { flex: 2.7 },
  title: { flexShrink: 1 },
  wrappingRow: { rowGap: 0 },
});
