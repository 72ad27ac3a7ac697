import { formatMemberNo, type MemberSummary } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { ListRow } from '@/components/ListRow';
import { useClubsByIds } from '@/features/Membership/hooks/useClubsByIds';
import { formatFullName, getInitials } from '@/features/Membership/memberNames';

interface MemberRowProps {
  member: MemberSummary;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation('administration');
  const clubNames = useClubsByIds(member.editorClubIds).map((club) => club.name);
  const isEditor = member.editorClubIds.length > 0;
  const otherRoleText = t(member.roles.includes('admin') ? 'editors.admin' : 'editors.noRole');
  return (
    <ListRow
      title={formatFullName(member)}
      subtitle={`${formatMemberNo(member.memberNo)} · ${isEditor ? clubNames.join(', ') : otherRoleText}`}
      leading={
        <IconDisc background={isEditor ? 'primary' : 'surfaceMuted'}>
          <AppText
            aria-hidden
            weight="bold"
            color={isEditor ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {getInitials(member)}
          </AppText>
        </IconDisc>
      }
      onPress={onPress}
    />
  );
}
