import { FOEHN_PRESSURE_LEVELS, type FoehnHour } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { DividedColumns } from '@/components/DividedColumns';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { formatSignedNumber, MISSING_VALUE } from '@/utils/formatNumbers';

import { useLevelLineStyles } from './useLevelLineStyles';

/** The chart's legend, with each level's value at the cursor. */
export function FoehnReadout({ hour }: { hour: FoehnHour }) {
  const { t } = useTranslation('foehn');
  const lineStyles = useLevelLineStyles();
  return (
    <DividedColumns>
      {FOEHN_PRESSURE_LEVELS.map((level) => {
        const differenceHpa = hour[level];
        return (
          <View key={level} style={styles.level}>
            <Row gap="xs" isWrapping>
              <Svg width={22} height={4}>
                <Path d="M2 2H20" strokeLinecap="round" {...lineStyles[level]} />
              </Svg>
              <AppText variant="bodySmall" weight="bold">
                {t(`chart.level.${level}`)}
              </AppText>
            </Row>
            <Metric value={differenceHpa === null ? MISSING_VALUE : formatSignedNumber(differenceHpa)} unit="hPa" />
            <AppText variant="caption" color="textSecondary">
              {t(`chart.altitude.${level}`)}
            </AppText>
          </View>
        );
      })}
    </DividedColumns>
  );
}

const styles = StyleSheet.create({
  level: { gap: 2 },
});
