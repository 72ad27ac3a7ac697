import type { Notice, Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/layout';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useActiveNotices } from '@/core/models/Notice/Notice';
import { useToday } from '@/hooks/useToday';

import { NoticeCallout } from '../NoticeCallout';
import { SiteRow } from '../SiteRow';

export function ClubNoticesCard({ sites }: { sites: Site[] }) {
  const { t } = useTranslation('sites');
  const notices = omitOfflineLabel(useActiveNotices(useToday()));

  function renderNotices(noticesBySiteId: Map<string, Notice[]>) {
    const sitesWithNotices = sites.filter((site) => noticesBySiteId.has(site.id));
    if (sitesWithNotices.length === 0) {
      return <AppText color="textSecondary">{t('notices.empty')}</AppText>;
    }
    return sitesWithNotices.map((site) => (
      <View key={site.id} style={styles.siteNotices}>
        <SiteRow site={site} />
        {noticesBySiteId.get(site.id)?.map((notice) => (
          <NoticeCallout key={notice.id} notice={notice} />
        ))}
      </View>
    ));
  }

  return (
    <Card>
      <SectionHeader icon="info" title={t('notices.title')} />
      <AsyncPanel resource={notices} errorTitle={t('notices.loadFailed')} skeleton={<Skeleton height={64} />}>
        {renderNotices}
      </AsyncPanel>
    </Card>
  );
}

const styles = StyleSheet.create({
  siteNotices: { gap: spacing.xs },
});
