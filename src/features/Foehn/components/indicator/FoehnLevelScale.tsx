import type { FoehnLevel } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { radius, spacing } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

import { foehnLevelStyles } from '../../foehnLevelStyles';

const SEGMENTS = [
  { level: 'none', barColor: 'track' },
  { level: 'possible', barColor: 'warning' },
  { level: 'likely', barColor: 'error' },
] as const;

/** Repeats the card's title, so screen readers skip it. `unknown` marks no segment. */
export function FoehnLevelScale({ level }: { level: FoehnLevel }) {
  const { t } = useTranslation('foehn');
  const colors = useThemeColors();
  return (
    <Row gap="xs" align="flex-start" aria-hidden>
      {SEGMENTS.map((segment) => {
        const isCurrent = segment.level === level;
        return (
          <View key={segment.level} style={styles.segment}>
            <Svg width={12} height={10}>
              {isCurrent && <Path d="M0 0H12L6 8Z" fill={colors.textPrimary} />}
            </Svg>
            <View
              style={[styles.bar, { backgroundColor: colors[level === 'unknown' ? 'divider' : segment.barColor] }]}
            />
            <AppText
              variant="overline"
              color={isCurrent ? foehnLevelStyles[level].color : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`level.${segment.level}`)}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  bar: { alignSelf: 'stretch', height: spacing.sm, marginBottom: 6, borderRadius: radius.pill },
});
