import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useThemeColors } from '@/hooks/useThemeColors';

import { foehnLevelStyles } from '../../foehnLevelStyles';
import type { NamedPairForecast } from '../../hooks/useFoehnScreen';
import { formatFoehnTitle } from '../../text/foehnLabels';
import { FoehnCrossSection } from './FoehnCrossSection';
import { FoehnDescription } from './FoehnDescription';
import { FoehnLevelScale } from './FoehnLevelScale';
import { MeasuredFoehnNotice } from './MeasuredFoehnNotice';

export function FoehnIndicatorCard({ forecast }: { forecast: NamedPairForecast }) {
  const { t } = useTranslation('foehn');
  const colors = useThemeColors();
  const { pair, names, indicator } = forecast;
  const { color, bandColor, icon } = foehnLevelStyles[indicator.level];
  const [episode] = indicator.episodes;
  const isFoehnForecast = indicator.level === 'possible' || indicator.level === 'likely';

  return (
    <Card style={isFoehnForecast && [styles.highlighted, { borderColor: colors[bandColor] }]}>
      <Row gap="md">
        <IconDisc diameter={48} background={bandColor}>
          <Icon name={icon} size={24} color={color} />
        </IconDisc>
        <View style={styles.titles}>
          <AppText role="heading" variant="metricLarge" color={isFoehnForecast ? color : 'textPrimary'}>
            {formatFoehnTitle(indicator, t)}
          </AppText>
          {episode && <AppText weight="medium">{t(`leeSide.${episode.direction}`)}</AppText>}
        </View>
      </Row>
      {!isFoehnForecast && <MeasuredFoehnNotice pair={pair} />}
      <FoehnLevelScale level={indicator.level} />
      <FoehnDescription indicator={indicator} names={names} />
      <FoehnCrossSection indicator={indicator} names={names} />
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderWidth: 2 },
  titles: { flex: 1 },
});
