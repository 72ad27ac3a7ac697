import type { Credit, ForecastRegion } from '@favonio/domain';
import { StyleSheet } from 'react-native';

import { MapCaption } from '@/components/map/MapCaption';
import { MapAttribution } from '@/components/map/MapAttribution';
import { Touchable } from '@/components/Touchable';
import { useOpenWebPage } from '@/components/useOpenWebPage';
import { size } from '@/constants/layout';

const GEOGRAPHY_CREDIT = 'Natural Earth';

/** Credits the base map and the weather source, and links to the latter. */
export function ForecastCredit({ region, credit: { text, url } }: { region: ForecastRegion; credit: Credit }) {
  const openWebPage = useOpenWebPage();
  const pill =
    region === 'europe' ? (
      <MapCaption text={`${GEOGRAPHY_CREDIT} · ${text}`} />
    ) : (
      <MapAttribution additionalCredits={[text]} />
    );
  if (url === null) {
    return pill;
  }
  return (
    <Touchable role="link" onPress={() => openWebPage(url)} style={styles.link}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touchTarget, alignSelf: 'flex-start', justifyContent: 'flex-end' },
});
