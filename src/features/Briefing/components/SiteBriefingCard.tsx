import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useBriefingDownload, useSavedBriefing } from '@/core/models/Briefing/Briefing';
import { formatMegabytes } from '@/utils/formatNumbers';

import { useBriefingAction } from '../hooks/useBriefingAction';
import { DownloadStatus } from './DownloadStatus';
import { SavedBriefingRow } from './SavedBriefingRow';
import { SiteLimitNotice } from './SiteLimitNotice';

export function SiteBriefingCard({ site }: { site: Site }) {
  const { t } = useTranslation('briefing');
  const briefing = useSavedBriefing();
  const isIdle = useBriefingDownload((download) => download.status === 'idle');
  const { estimatedBytes, isTooLarge, saveBriefing } = useBriefingAction([site.id], []);
  const isSaved = briefing !== null && briefing.sites.some(({ id }) => id === site.id);
  return (
    <Card>
      <SectionHeader icon="download-cloud" title={t('title')} />
      {isSaved ? (
        <SavedBriefingRow briefing={briefing} />
      ) : (
        <AppText color="textSecondary">{t('siteMessage', { size: formatMegabytes(estimatedBytes) })}</AppText>
      )}
      {isTooLarge && <SiteLimitNotice />}
      <DownloadStatus />
      {isIdle && (
        <Button
          variant="secondary"
          label={t(isSaved ? 'saveAgain' : 'save')}
          isDisabled={isTooLarge}
          onPress={saveBriefing}
        />
      )}
    </Card>
  );
}
