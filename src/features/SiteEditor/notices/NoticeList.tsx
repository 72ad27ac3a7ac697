import { groupNoticesByPeriod, type Notice } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { spacing } from '@/constants/layout';
import { useSiteNotices } from '@/core/models/Notice/Notice';
import { useToday } from '@/hooks/useToday';

import { EndNoticeDialog } from './EndNoticeDialog';
import { NoticeCard } from './NoticeCard';

export function NoticeList({ siteId }: { siteId: string }) {
  const { t } = useTranslation('siteEditor');
  const today = useToday();
  const siteNotices = useSiteNotices(siteId);
  const [noticeToEnd, setNoticeToEnd] = useState<Notice | null>(null);
  return (
    <>
      <AsyncPanel
        resource={siteNotices}
        errorTitle={t('notices.loadFailed')}
        skeleton={
          <Card isList>
            <SkeletonRows />
          </Card>
        }
        empty={
          <Card>
            <EmptyState icon="info" title={t('notices.empty.title')} message={t('notices.empty.message')} />
          </Card>
        }
      >
        {(allNotices) =>
          groupNoticesByPeriod(allNotices, today).map(({ period, notices }) => (
            <View key={period} style={styles.section}>
              <SectionHeader title={t(`notices.periods.${period}`)} detail={t(`notices.periodHints.${period}`)} />
              {notices.map((notice) => (
                <NoticeCard key={notice.id} notice={notice} period={period} onEnd={() => setNoticeToEnd(notice)} />
              ))}
            </View>
          ))
        }
      </AsyncPanel>
      {noticeToEnd && <EndNoticeDialog notice={noticeToEnd} onClose={() => setNoticeToEnd(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
