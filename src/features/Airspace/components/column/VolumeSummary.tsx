import type { AirspaceVolume } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';

import { describeVolume } from './describeVolume';

/** The name, type, published limits and activation of one volume. */
export function VolumeSummary({ volume }: { volume: AirspaceVolume }) {
  const { t } = useTranslation('airspace');
  const { typeLabel, limits, badges, notes, accessibilityLabel } = describeVolume(t, volume);
  return (
    <View accessible role="listitem" aria-label={accessibilityLabel}>
      <Row gap="xs" justify="space-between" style={styles.heading}>
        <AppText weight="bold" style={styles.shrinking}>
          {volume.airspace.name}
        </AppText>
        {badges.map((badge) => (
          <Badge key={badge} label={badge} tone="inverse" />
        ))}
      </Row>
      <View style={styles.typeAndLimits}>
        <AppText variant="caption" style={styles.shrinking}>
          {typeLabel}
        </AppText>
        <AppText variant="caption" weight="bold" style={styles.shrinking}>
          {limits}
        </AppText>
      </View>
      {notes.map((note) => (
        <AppText key={note} variant="caption" style={styles.note}>
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In a narrow block the badges move above the name.
  heading: { flexWrap: 'wrap-reverse' },
  typeAndLimits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  shrinking: { flexShrink: 1 },
  // textSecondary has less than 4.5:1 contrast on some of the tinted blocks.
  note: { opacity: 0.75 },
});
