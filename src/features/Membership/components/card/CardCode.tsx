import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/states/Skeleton';
import { palette } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';

import { SyncTime } from '../SyncTime';

const CODE_SIZE = 148;

/** At font scale 1. With less room, the texts wrap below the code. */
const MIN_TEXT_WIDTH = 110;

interface CardCodeProps {
  checkUrl: string;
  syncedAtMs: number | undefined;
}

export function CardCode({ checkUrl, syncedAtMs }: CardCodeProps) {
  const { t } = useTranslation('membership');
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" justify="center" isWrapping>
      <View accessible role="img" aria-label={t('card.codeLabel')} style={styles.quietZone}>
        {/* The lowest error correction gives the largest modules, and a screen has no damage to correct. */}
        <QRCode value={checkUrl} size={CODE_SIZE} ecl="L" color={palette.black} backgroundColor={palette.white} />
      </View>
      <View style={[styles.texts, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="titleSmall">{t('card.title')}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {t('card.hint')}
        </AppText>
        <SyncTime syncedAtMs={syncedAtMs} isHighlighted />
      </View>
    </Row>
  );
}

export function CardCodeSkeleton() {
  return (
    <Row gap="xl">
      <Skeleton width={CODE_SIZE} height={CODE_SIZE} />
      <View style={styles.texts}>
        <Skeleton height={16} />
        <Skeleton width="80%" height={12} />
        <Skeleton width="60%" height={12} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  quietZone: { margin: -spacing.xs, padding: spacing.sm, borderRadius: radius.segment, backgroundColor: palette.white },
  texts: { flex: 1, gap: spacing.sm, paddingLeft: spacing.xs },
});
