import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { brandGradient, palette } from '@/constants/colors';
import { layout, radius, size, spacing } from '@/constants/layout';
import { useBriefingDownload, useSavedBriefing } from '@/core/models/Briefing/Briefing';
import { formatMegabytes } from '@/utils/formatNumbers';

import { useBriefingAction } from '../hooks/useBriefingAction';
import { DownloadStatus } from './DownloadStatus';
import { SavedBriefingRow } from './SavedBriefingRow';
import { SiteLimitNotice } from './SiteLimitNotice';

/** Saves all favourites for offline use. */
export function BriefingCard({ siteIds, stationIds }: { siteIds: string[]; stationIds: string[] }) {
  const { t } = useTranslation('briefing');
  const briefing = useSavedBriefing();
  const isIdle = useBriefingDownload((download) => download.status === 'idle');
  const { estimatedBytes, isTooLarge, saveBriefing } = useBriefingAction(siteIds, stationIds);
  return (
    <>
      <LinearGradient colors={brandGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <Row gap="md" align="flex-start">
          <View style={styles.iconDisc}>
            <Icon name="download-cloud" size={22} fixedColor={palette.white} />
          </View>
          <View style={styles.texts}>
            <AppText role="heading" variant="titleMedium" style={styles.text}>
              {t('favourites.title')}
            </AppText>
            <AppText variant="bodySmall" style={styles.text}>
              {t('favourites.message', {
                count: siteIds.length + stationIds.length,
                size: formatMegabytes(estimatedBytes),
              })}
            </AppText>
          </View>
        </Row>
        {isTooLarge && <SiteLimitNotice />}
        {isIdle ? (
          <Touchable disabled={isTooLarge} style={styles.button} onPress={saveBriefing}>
            <AppText weight="bold" style={styles.buttonLabel}>
              {t('save')}
            </AppText>
          </Touchable>
        ) : (
          <Card style={styles.status}>
            <DownloadStatus />
          </Card>
        )}
      </LinearGradient>
      {briefing && (
        <Card isList>
          <SavedBriefingRow briefing={briefing} siteIds={siteIds} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: layout.cardPadding, borderRadius: radius.card },
  iconDisc: { padding: 11, borderRadius: radius.pill, backgroundColor: `${palette.white}29` },
  texts: { flex: 1, gap: 2 },
  text: { color: palette.white },
  button: {
    alignSelf: 'flex-end',
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: palette.white,
  },
  buttonLabel: { color: palette.green800 },
  status: { padding: spacing.md, borderRadius: radius.button },
});
