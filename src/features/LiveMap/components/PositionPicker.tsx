import { COUNTRY_BOUNDS, roundToDecimals, type Position } from '@favonio/domain';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MapAttribution } from '@/components/map/MapAttribution';
import type { MapViewHandle } from '@/components/map/MapViewProps';
import { useBaseMapOverlay } from '@/components/map/useBaseMapOverlay';
import { Row } from '@/components/Row';
import { Screen } from '@/components/screen/Screen';
import { InlineError } from '@/components/states/InlineError';
import { layout, shadow, spacing } from '@/constants/layout';
import { useServices } from '@/core/services/ServicesContext';
import { useSiteOverlays } from '@/features/Sites/hooks/useSiteOverlays';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { formatPosition } from '@/utils/formatPosition';

import { ZOOM_LIMITS } from '../map/cameraLimits';
import { Crosshair } from './Crosshair';
import { LocateButton } from './LocateButton';

const PICKER_ZOOM = 13;
/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

interface PositionPickerProps {
  title: string;
  /** Null starts with the whole country. */
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onCancel: () => void;
}

function roundPosition({ lat, lon }: Position): Position {
  return { lat: roundToDecimals(lat, COORDINATE_DECIMAL_COUNT), lon: roundToDecimals(lon, COORDINATE_DECIMAL_COUNT) };
}

/** A full-screen map that is open while it is mounted. */
export function PositionPicker({ title, initialPosition, onConfirm, onCancel }: PositionPickerProps) {
  const { t } = useTranslation(['liveMap', 'common']);
  const { MapView } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const [position, setPosition] = useState(initialPosition);
  const [locateMessage, setLocateMessage] = useState<string | null>(null);
  const baseMapOverlay = useBaseMapOverlay('nationalMap');
  const siteOverlays = useSiteOverlays().data;
  const overlays = useMemo(() => [baseMapOverlay, ...(siteOverlays ?? [])], [baseMapOverlay, siteOverlays]);

  function showUserPosition(center: Position) {
    setLocateMessage(null);
    mapRef.current?.moveCamera({ center, zoom: PICKER_ZOOM });
  }

  const header = (
    <Row style={styles.header}>
      <IconButton icon="x" color="textPrimary" label={t('common:actions.cancel')} onPress={onCancel} />
      <AppText role="heading" variant="titleLarge" style={styles.fill}>
        {title}
      </AppText>
    </Row>
  );

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
      <Screen header={header}>
        <View style={styles.mapArea}>
          <MapView
            ref={mapRef}
            testID="position-picker-map"
            accessibilityLabel={t('picker.mapLabel')}
            overlays={overlays}
            initialCamera={
              initialPosition ? { center: initialPosition, zoom: PICKER_ZOOM } : { bounds: COUNTRY_BOUNDS }
            }
            {...ZOOM_LIMITS}
            onViewportChange={({ center }) => setPosition(roundPosition(center))}
            onPress={(center) => mapRef.current?.moveCamera({ center })}
          />
          <Crosshair />
          <Row align="flex-end" style={styles.mapControls}>
            <View style={styles.fill}>
              <MapAttribution />
            </View>
            <LocateButton
              onFound={showUserPosition}
              onDenied={() => mapRef.current?.moveCamera({ bounds: COUNTRY_BOUNDS })}
              onMessage={({ message }) => setLocateMessage(message)}
            />
          </Row>
        </View>
        <View style={[styles.footer, { paddingBottom: insets.bottom + layout.screenPadding }]}>
          {locateMessage !== null && <InlineError title={locateMessage} />}
          <View>
            {position && <AppText variant="titleMedium">{formatPosition(position)}</AppText>}
            <AppText variant="bodySmall" color="textSecondary">
              {t('picker.hint')}
            </AppText>
          </View>
          <Button label={t('picker.confirm')} isDisabled={!position} onPress={() => position && onConfirm(position)} />
        </View>
      </Screen>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { padding: spacing.sm },
  fill: { flex: 1, pointerEvents: 'box-none' },
  mapArea: { flex: 1, justifyContent: 'flex-end' },
  mapControls: { padding: layout.screenPadding, pointerEvents: 'box-none' },
  footer: { gap: spacing.md, padding: layout.screenPadding, backgroundColor: colors.surface, boxShadow: shadow.tabBar },
}));
