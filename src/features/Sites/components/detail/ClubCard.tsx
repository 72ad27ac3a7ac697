import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/layout';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useActiveNotices } from '@/core/models/Notice/Notice';
import { ManageNoticesButton } from '@/features/SiteEditor/components/ManageNoticesButton';
import { useToday } from '@/hooks/useToday';

import { NoticeCallout } from '../NoticeCallout';
import { ClubLink } from './ClubLink';

function TextSection({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

export function ClubCard({ site }: { site: Site }) {
  const { t } = useTranslation('sites');
  const notices = omitOfflineLabel(useActiveNotices(useToday()));
  return (
    <Card>
      <SectionHeader icon="users" title={t('club.title')} />
      <ClubLink clubId={site.clubId} />
      <AsyncPanel resource={notices} errorTitle={t('notices.loadFailed')} skeleton={<Skeleton height={64} />}>
        {(noticesBySiteId) =>
          noticesBySiteId.get(site.id)?.map((notice) => <NoticeCallout key={notice.id} notice={notice} />)
        }
      </AsyncPanel>
      <ManageNoticesButton site={site} />
      <Divider />
      <TextSection title={t('information.restrictions')} text={site.restrictions || t('information.noRestrictions')} />
      {site.description !== '' && <TextSection title={t('information.description')} text={site.description} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
