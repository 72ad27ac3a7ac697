import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range: { min, max, step }, onChange }: StepperProps) {
  const { t } = useTranslation('preferences');
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        variant="muted"
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <AppText
        variant="metricSmall"
        align="center"
        aria-live="polite"
        aria-label={`${label}: ${value}`}
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="plus"
        variant="muted"
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36 },
});
