import { SUITABILITIES } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';

import { SuitabilityCell } from './SuitabilityCell';

export function SuitabilityLegend() {
  const { t } = useTranslation('assessment');
  return (
    <Row aria-hidden justify="space-between" isWrapping>
      {SUITABILITIES.map((suitability) => (
        <Row key={suitability} gap="xs">
          <SuitabilityCell suitability={suitability} />
          <AppText variant="caption" color="textSecondary">
            {t(`suitability.${suitability}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
