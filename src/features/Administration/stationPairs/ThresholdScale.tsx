import type { PressureThresholds } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { radius, size, spacing } from '@/constants/layout';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import { toneColors } from '@/constants/tones';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Previews the colours in which pilots see a difference. */
export function ThresholdScale({ thresholdsHpa }: { thresholdsHpa: PressureThresholds }) {
  const { t } = useTranslation('administration');
  const colors = useThemeColors();
  const { possible, likely } = thresholdsHpa;
  const bands = [
    { text: `< ${possible}`, ...thresholdLevelStyles.none },
    { text: `≥ ${possible}`, ...thresholdLevelStyles.possible },
    { text: `≥ ${likely}`, ...thresholdLevelStyles.likely },
  ];
  return (
    <Row accessible role="img" aria-label={t('pairs.scaleSummary', { possible, likely })} gap="xs" isWrapping>
      {bands.map(({ text, icon, color, tone }) => (
        <Row
          key={icon}
          justify="center"
          style={[styles.band, { backgroundColor: colors[toneColors[tone].background] }]}
        >
          <Icon name={icon} size={15} color={color} />
          <AppText weight="bold" color={color}>
            {text}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { flexGrow: 1, minHeight: size.chip, paddingHorizontal: spacing.sm, borderRadius: radius.segment },
});
