import { getReadingState, type Reading } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useNowMs } from '@/hooks/useNowMs';
import { formatNumber } from '@/utils/formatNumbers';

const TILES = [
  { fieldName: 'tempC', unit: '°C', decimalCount: 1, icon: 'thermometer', iconColor: 'chartTemperature' },
  { fieldName: 'humidityPct', unit: '%', decimalCount: 0, icon: 'droplet', iconColor: 'chartPrecipitation' },
  { fieldName: 'pressureHpa', unit: 'hPa', decimalCount: 1, icon: 'disc', iconColor: 'chartPressure' },
] as const;

export function MetricTiles({ reading }: { reading: Reading | null }) {
  const { t } = useTranslation('stations');
  const isCurrent = getReadingState(reading, useNowMs()) === 'current';
  return (
    <Row align="stretch" isWrapping>
      {TILES.map(({ fieldName, unit, decimalCount, icon, iconColor }) => (
        <Card key={fieldName} accessible style={styles.tile}>
          <Row gap="xs">
            <Icon name={icon} size={14} color={isCurrent ? iconColor : 'textSecondary'} />
            <AppText variant="overline" color="textSecondary">
              {t(`tiles.${fieldName}`)}
            </AppText>
          </Row>
          <Metric
            value={formatNumber(reading?.[fieldName], decimalCount)}
            unit={unit}
            color={isCurrent ? 'textPrimary' : 'textSecondary'}
          />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
