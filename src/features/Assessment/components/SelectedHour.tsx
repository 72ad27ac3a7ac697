import type { Assessment } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { toneColors } from '@/constants/tones';

import { useAssessmentTexts } from '../hooks/useAssessmentTexts';
import { suitabilityStyles } from '../suitabilityStyles';

interface SelectedHourProps {
  title: string;
  assessment: Assessment;
  isFirst: boolean;
  isLast: boolean;
  onStep: (hourCount: number) => void;
}

/** The reasons for one hour. Its buttons are the full-size touch targets for the strip's narrow cells. */
export function SelectedHour({ title, assessment, isFirst, isLast, onStep }: SelectedHourProps) {
  const { t } = useTranslation('emagram');
  const { formatReasons } = useAssessmentTexts();
  const { tone } = suitabilityStyles[assessment.suitability];
  const color = toneColors[tone].foreground;
  return (
    <View aria-live="polite">
      <Callout tone={tone}>
        <Row style={styles.header}>
          <AppText weight="bold" color={color} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="chevron-left"
            color={color}
            label={t('previousHour')}
            isDisabled={isFirst}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon="chevron-right"
            color={color}
            label={t('nextHour')}
            isDisabled={isLast}
            onPress={() => onStep(1)}
          />
        </Row>
        <AppText variant="bodySmall">{formatReasons(assessment.reasons)}</AppText>
      </Callout>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons reach into the callout's padding.
  header: { gap: 0, marginTop: -spacing.md, marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
