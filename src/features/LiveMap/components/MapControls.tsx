import { TILE_LAYERS, type Position } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MapAttribution } from '@/components/map/MapAttribution';
import { useToast } from '@/components/overlays/useToast';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { NewSiteMapButton } from '@/features/SiteEditor/components/NewSiteMapButton';

import type { LiveMapCamera } from '../hooks/useLiveMapCamera';
import { useLayerStore, type LayerSettings } from '../stores/layerStore';
import { CompassButton } from './CompassButton';
import { LocateButton } from './LocateButton';
import { AirspaceCaption } from './status/AirspaceCaption';

interface MapControlsProps {
  camera: LiveMapCamera;
  onOpenLayers: () => void;
  onLocate: (position: Position) => void;
}

/** The office that publishes the glider chart also keeps the obstacle register. */
function listLayerCredits({ gliderChart, obstacles, protectedAreas }: LayerSettings): string[] {
  return [
    ...(gliderChart || obstacles ? [TILE_LAYERS.gliderChart.credit.text] : []),
    ...(protectedAreas ? [TILE_LAYERS.restZones.credit.text] : []),
  ];
}

/** The captions at the left and the round buttons at the right. */
export function MapControls({ camera, onOpenLayers, onLocate }: MapControlsProps) {
  const { t } = useTranslation('liveMap');
  const showToast = useToast();
  const settings = useLayerStore();
  const { viewport } = camera;

  function showUserPosition(position: Position) {
    onLocate(position);
    camera.showPosition(position);
  }

  return (
    <Row align="flex-end" style={styles.controls}>
      <View style={styles.captions}>
        {viewport && <AirspaceCaption zoom={viewport.zoom} />}
        <MapAttribution additionalCredits={listLayerCredits(settings)} />
      </View>
      <View style={styles.buttons}>
        {viewport && (
          <>
            <CompassButton
              bearingDeg={viewport.bearingDeg}
              onPress={() => camera.moveCamera({ center: viewport.center, bearingDeg: 0 })}
            />
            <NewSiteMapButton getPosition={() => viewport.center} />
          </>
        )}
        <IconButton icon="layers" variant="floating" label={t('layers.title')} onPress={onOpenLayers} />
        <LocateButton onFound={showUserPosition} onDenied={camera.showCountry} onMessage={showToast} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  captions: { flex: 1, gap: spacing.xs, pointerEvents: 'none' },
  buttons: { gap: spacing.md, pointerEvents: 'box-none' },
});
