import { TILE_LAYERS, type Credit } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { useOpenWebPage } from '@/components/useOpenWebPage';
import { spacing } from '@/constants/layout';
import { useStationSources } from '@/core/models/Station/Station';

/** Station networks are not listed here: the backend names them, so a new one needs no app release. */
const CREDITS = [
  { topic: 'map', credit: TILE_LAYERS.nationalMap.credit },
  { topic: 'gliderChartAndObstacles', credit: TILE_LAYERS.gliderChart.credit },
  { topic: 'airspace', credit: { text: 'SHV/FSVL', url: 'https://airspace.shv-fsvl.ch' } },
  { topic: 'protectedAreas', credit: TILE_LAYERS.restZones.credit },
  { topic: 'terrain', credit: { text: 'EU-DEM (Copernicus), SRTM (USGS), DGM Österreich', url: null } },
  {
    topic: 'forecasts',
    credit: { text: 'Open-Meteo (CC BY 4.0): ECMWF, Météo-France, DWD, MeteoSwiss', url: 'https://open-meteo.com' },
  },
  { topic: 'radar', credit: { text: 'MeteoSwiss (CC BY 4.0)', url: 'https://www.meteoswiss.admin.ch' } },
  { topic: 'borders', credit: { text: 'Natural Earth', url: 'https://www.naturalearthdata.com' } },
] as const;

function CreditRow({ topic, credit: { text, url } }: { topic: string; credit: Credit }) {
  const openWebPage = useOpenWebPage();
  const texts = (
    <View style={styles.texts}>
      <AppText weight="medium">{topic}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
  if (url === null) {
    return <View style={styles.row}>{texts}</View>;
  }
  return (
    <Touchable role="link" style={styles.row} onPress={() => openWebPage(url)}>
      {texts}
      <Icon name="external-link" />
    </Touchable>
  );
}

export function CreditsCard() {
  const { t } = useTranslation('about');
  const stationSources = useStationSources().data ?? [];
  return (
    <Card>
      <SectionHeader icon="database" title={t('credits.title')} />
      <DividedList>
        {CREDITS.map(({ topic, credit }) => (
          <CreditRow key={topic} topic={t(`credits.${topic}`)} credit={credit} />
        ))}
        {stationSources.map(({ id, name, credit }) => (
          <CreditRow key={id} topic={t('credits.stations', { name })} credit={credit} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
