import { COUNTRY_BOUNDS, type Position } from '@favonio/domain';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { MapAttribution } from '@/components/map/MapAttribution';
import type { CameraTarget, MapViewHandle } from '@/components/map/MapViewProps';
import { useBaseMapOverlay } from '@/components/map/useBaseMapOverlay';
import { radius, spacing } from '@/constants/layout';
import { useServices } from '@/core/services/ServicesContext';
import { Crosshair } from '@/features/LiveMap/components/Crosshair';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const PREVIEW_ZOOM = 11;
const PREVIEW_HEIGHT = 168;

interface PositionPreviewProps {
  position: Position | null;
  onPick: () => void;
}

function getCameraTarget(position: Position | null): CameraTarget {
  return position ? { center: position, zoom: PREVIEW_ZOOM } : { bounds: COUNTRY_BOUNDS };
}

export function PositionPreview({ position, onPick }: PositionPreviewProps) {
  const { t } = useTranslation('siteEditor');
  const { MapView } = useServices();
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  const baseMapOverlay = useBaseMapOverlay('nationalMap');
  const overlays = useMemo(() => [baseMapOverlay], [baseMapOverlay]);

  useEffect(() => {
    mapRef.current?.moveCamera(getCameraTarget(position));
  }, [position]);

  return (
    <>
      {/* Screen readers use the button below. */}
      <Pressable accessible={false} onPress={onPick} style={styles.frame}>
        <MapView
          ref={mapRef}
          testID="position-preview-map"
          accessibilityLabel={t('position.mapLabel')}
          overlays={overlays}
          initialCamera={getCameraTarget(position)}
          isInteractive={false}
        />
        {position && <Crosshair />}
        <MapAttribution />
      </Pressable>
      <Button label={t('position.pick')} icon="crosshair" variant="secondary" onPress={onPick} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: PREVIEW_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radius.input,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'box-only',
  },
}));
