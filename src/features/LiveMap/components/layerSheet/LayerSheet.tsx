import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import emagramPin from '@/assets/map/emagramPin.png';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { WindArrow } from '@/components/wind/WindArrow';
import { AirspaceSymbol } from '@/features/Airspace/components/AirspaceSymbol';
import { siteImages } from '@/features/Sites/map/siteImages';

import { AirspaceBelowSlider } from './AirspaceBelowSlider';
import { LayerRow } from './LayerRow';
import { PinLegend } from './PinLegend';
import { WindLegend } from './WindLegend';

const EXAMPLE_WIND = { windKmh: 10, gustKmh: 18, dirDeg: 225 };

interface LayerSheetProps {
  /** The alternative to the long press, for pilots who use a screen reader. */
  onQueryCenter: () => void;
  onClose: () => void;
}

export function LayerSheet({ onQueryCenter, onClose }: LayerSheetProps) {
  const { t } = useTranslation('liveMap');
  return (
    <Sheet title={t('layers.title')} onClose={onClose}>
      <LayerRow layerId="sites" symbol={<Image source={siteImages.takeoffPin} />} />
      <LayerRow layerId="stations" symbol={<WindArrow wind={EXAMPLE_WIND} />} />
      <LayerRow layerId="airspace" symbol={<AirspaceSymbol kind="airspace" />}>
        <AirspaceBelowSlider />
      </LayerRow>
      <LayerRow layerId="obstacles" symbol={<AirspaceSymbol kind="cable" />}>
        <Callout tone="warning" message={t('layers.obstacles.caveat')} />
      </LayerRow>
      <LayerRow layerId="protectedAreas" symbol={<AirspaceSymbol kind="protectedArea" />} />
      <LayerRow layerId="gliderChart" symbol={<Icon name="map" size={22} color="chartPressure" />} />
      <LayerRow layerId="forecastPoints" symbol={<Image source={emagramPin} />} />
      <Divider />
      <WindLegend />
      <Divider />
      <PinLegend />
      <Divider />
      <AppText variant="bodySmall" color="textSecondary">
        {t('airspaceQuery.hint')}
      </AppText>
      <Button label={t('airspaceQuery.atCenter')} variant="secondary" icon="crosshair" onPress={onQueryCenter} />
    </Sheet>
  );
}
