import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette } from '@/constants/colors';
import { radius, size, spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { CompactOfflineLabelContext } from './CompactOfflineLabelContext';

/** `syncedAtMs` is undefined when nothing is stored. */
export function OfflineLabel({ syncedAtMs }: { syncedAtMs: number | undefined }) {
  const { t } = useTranslation();
  const { formatPastTime } = useFormatters();
  const today = useToday();
  const isCompact = useContext(CompactOfflineLabelContext);
  const text =
    syncedAtMs === undefined
      ? t('states.offline')
      : t('states.offlineSince', { time: formatPastTime(syncedAtMs, today) });

  if (isCompact) {
    return (
      <Row>
        <Icon name="wifi-off" size={14} color="warningText" />
        <AppText variant="caption" weight="medium" color="warningText" style={styles.caption}>
          {text}
        </AppText>
      </Row>
    );
  }
  return (
    <Row aria-live="polite" style={styles.label}>
      <Icon name="wifi-off" size={16} fixedColor={palette.amber400} />
      <AppText variant="bodySmall" weight="bold" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: size.chip,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.neutral500,
    backgroundColor: palette.neutral900,
  },
  caption: { flexShrink: 1 },
  text: { flexShrink: 1, color: palette.white },
});
