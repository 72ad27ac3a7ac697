import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { EmptyState } from '@/components/states/EmptyState';
import {
  getBriefingSites,
  useBriefingDownload,
  useSavedBriefing,
  type SavedBriefing,
} from '@/core/models/Briefing/Briefing';
import { useSites } from '@/core/models/Site/Site';
import { SiteRow } from '@/features/Sites/components/SiteRow';
import { useFormatters } from '@/hooks/useFormatters';

import { BriefingActions } from '../components/BriefingActions';
import { ChangesCard } from '../components/ChangesCard';
import { DownloadStatus } from '../components/DownloadStatus';
import { PartsCard } from '../components/PartsCard';

function BriefingDetails({ briefing }: { briefing: SavedBriefing }) {
  const isIdle = useBriefingDownload((download) => download.status === 'idle');
  const sites = getBriefingSites(briefing.selection.siteIds, useSites().data ?? briefing.sites);
  return (
    <>
      <ChangesCard briefing={briefing} />
      {sites.length > 0 && (
        <Card isList>
          <DividedList>
            {sites.map((site) => (
              <SiteRow key={site.id} site={site} />
            ))}
          </DividedList>
        </Card>
      )}
      <PartsCard briefing={briefing} />
      {isIdle ? (
        <BriefingActions />
      ) : (
        <Card>
          <DownloadStatus />
        </Card>
      )}
    </>
  );
}

export function BriefingScreen() {
  const { t } = useTranslation('briefing');
  const { formatTime } = useFormatters();
  const briefing = useSavedBriefing();
  const subtitle = briefing ? t('savedAt', { time: formatTime(briefing.savedAtMs, 'weekdayDateAndTime') }) : undefined;
  return (
    <ScrollScreen isRefreshable header={<ScreenHeader title={t('title')} subtitle={subtitle} />}>
      {briefing ? (
        <BriefingDetails briefing={briefing} />
      ) : (
        <Card>
          <EmptyState icon="download-cloud" title={t('empty.title')} message={t('empty.message')} />
        </Card>
      )}
    </ScrollScreen>
  );
}
