import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { useLimitsLabel } from '../hooks/useAssessmentTexts';

const HIT_SLOP = 14;

/** Names the limits that a result is compared with, and opens them. */
export function LimitsLink() {
  const navigation = useAppNavigation();
  const label = useLimitsLabel();
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={() => navigation.navigate('WindLimits')}>
      <Row gap="xs">
        <AppText variant="bodySmall" weight="medium" color="primary">
          {label}
        </AppText>
        <Icon name="sliders" size={14} />
      </Row>
    </Touchable>
  );
}
