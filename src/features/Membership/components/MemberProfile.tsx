import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { LoadingState } from '@/components/states/LoadingState';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { Skeleton } from '@/components/states/Skeleton';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { radius } from '@/constants/layout';
import { useMemberRecord } from '@/core/models/Member/Member';

import { CardTab } from './card/CardTab';
import { DetailsTab } from './DetailsTab';
import { LicenceTab } from './licence/LicenceTab';
import { MemberHeader } from './MemberHeader';

const TAB_NAMES = ['details', 'card', 'licence'] as const;
type TabName = (typeof TAB_NAMES)[number];

export function MemberProfile() {
  const { t } = useTranslation('membership');
  const [selectedTab, setSelectedTab] = useState<TabName>('card');
  const record = useMemberRecord();
  const member = record.data;

  if (record.status === 'loading') {
    return (
      <LoadingState>
        <SkeletonRows rowCount={1} />
        <Skeleton height={340} borderRadius={radius.card} />
      </LoadingState>
    );
  }
  if (member === undefined) {
    return <ResourceStatusNotice state={record} hasData={false} errorTitle={t('loadFailed')} />;
  }
  return (
    <>
      <MemberHeader member={member} />
      <SegmentedControl
        options={TAB_NAMES.map((tabName) => ({ value: tabName, label: t(`tabs.${tabName}`) }))}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'details' && <DetailsTab member={member} />}
      {selectedTab === 'card' && <CardTab member={member} />}
      {selectedTab === 'licence' && <LicenceTab />}
    </>
  );
}
