import { formatMemberNo, type Member } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { useMemberRecord } from '@/core/models/Member/Member';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_VALUE } from '@/utils/formatNumbers';

import { useClubsByIds } from '../hooks/useClubsByIds';
import { DetailRow } from './DetailRow';
import { MembershipBadge } from './MembershipBadge';
import { SyncTime } from './SyncTime';

export function DetailsTab({ member }: { member: Member }) {
  const { t } = useTranslation('membership');
  const { formatDate } = useFormatters();
  const record = useMemberRecord();
  const clubNames = useClubsByIds(member.clubIds).map((club) => club.name);
  const roleNames = member.roles.map((role) => t(`roles.${role}`));
  return (
    <>
      <ResourceStatusNotice state={record} hasData errorTitle={t('loadFailed')} />
      <Card isList>
        <DividedList>
          <DetailRow label={t('fields.memberNo')} value={formatMemberNo(member.memberNo)} />
          <DetailRow label={t('fields.status')} value={<MembershipBadge membership={member} />} />
          <DetailRow label={t('fields.expiryDate')} value={formatDate(member.validUntil)} />
          <DetailRow label={t('fields.birthDate')} value={formatDate(member.birthDate)} />
          <DetailRow label={t('fields.clubs')} value={clubNames.join('\n') || MISSING_VALUE} />
          <DetailRow label={t('fields.roles')} value={roleNames.join(', ') || MISSING_VALUE} />
        </DividedList>
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('details.hint')}
      </AppText>
      <SyncTime syncedAtMs={record.syncedAtMs} isCentred />
    </>
  );
}
