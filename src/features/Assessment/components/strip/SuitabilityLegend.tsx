import { SUITABILITIES } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';

import { SuitabilityCell } from './SuitabilityCell';

export function SuitabilityLegend() {
  const { t } = useTranslation('assessment');
  return (
    <Row aria-hidden gap="xs" justify="space-between" isWrapping>
      {SUITABILITIES.map((suitability) => (
        <Row key={suitability} gap="xs">
          <SuitabilityCell suitability={suitability} style={styles.cell} />
          <AppText variant="axisLabel" color="textSecondary">
            {t(`suitability.${suitability}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 15, height: 16 },
});
