import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import emagramPin from '@/assets/map/emagramPin.png';
import foehnPin from '@/assets/map/foehnPin-possible.png';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { siteImages } from '@/features/Sites/map/siteImages';

const LEGEND_ENTRIES = [
  { image: siteImages.takeoffPin, labelKey: 'sites:type.takeoff' },
  { image: siteImages.landingPin, labelKey: 'sites:type.landing' },
  { image: emagramPin, labelKey: 'legend.emagram' },
  { image: foehnPin, labelKey: 'legend.foehn' },
  { image: siteImages.closedBadge, labelKey: 'sites:status.closed' },
  { image: siteImages.restrictedBadge, labelKey: 'sites:status.restricted' },
  { image: siteImages.noticeBadge, labelKey: 'sites:notices.badge' },
] as const;

export function PinLegend() {
  const { t } = useTranslation(['liveMap', 'sites']);
  return (
    <Row gap="xs" isWrapping>
      {LEGEND_ENTRIES.map(({ image, labelKey }) => (
        <Row key={labelKey} style={styles.entry}>
          <View aria-hidden style={styles.symbol}>
            <Image source={image} />
          </View>
          <AppText style={styles.label}>{t(labelKey)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { width: '49%' },
  symbol: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
