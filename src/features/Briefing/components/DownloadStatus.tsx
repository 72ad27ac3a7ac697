import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { InlineError } from '@/components/states/InlineError';
import { radius, spacing } from '@/constants/layout';
import { cancelBriefingDownload, resumeBriefingDownload, useBriefingDownload } from '@/core/models/Briefing/Briefing';
import { useServices } from '@/core/services/ServicesContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** The progress of the running download, or why it stopped. Draws nothing while idle. */
export function DownloadStatus() {
  const { t } = useTranslation(['briefing', 'common']);
  const styles = useStyles();
  const services = useServices();
  const download = useBriefingDownload();
  const cancelButton = <Button variant="text" label={t('common:actions.cancel')} onPress={cancelBriefingDownload} />;

  if (download.status === 'idle') {
    return null;
  }
  if (download.status !== 'running') {
    return (
      <>
        <InlineError title={t(`${download.status}.title`)} message={t(`${download.status}.message`)} />
        <Row>
          <Button
            label={t('resume')}
            icon="download-cloud"
            style={styles.main}
            onPress={() => void resumeBriefingDownload(services)}
          />
          {cancelButton}
        </Row>
      </>
    );
  }

  const percent = Math.floor(download.progress.fraction * 100);
  return (
    <Row>
      <View
        accessible
        role="progressbar"
        aria-label={t('saving')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.main}
      >
        <Row justify="space-between">
          <AppText weight="medium" style={styles.main}>
            {t(`parts.${download.progress.partName}`)}
          </AppText>
          <AppText weight="bold">{`${percent} %`}</AppText>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      {cancelButton}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  main: { flex: 1 },
  track: { marginTop: spacing.sm, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.divider },
  bar: { height: 6, backgroundColor: colors.primary },
}));
