import type { Club, MemberSummary } from '@favonio/domain';
import { sort } from 'd3-array';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { setEditorRole } from '@/core/models/Administration/Administration';
import { useClubs } from '@/core/models/Club/Club';
import { useServices } from '@/core/services/ServicesContext';
import { useOnlineMutation } from '@/core/writes/useOnlineMutation';
import { HintText } from '@/features/Editing/components/HintText';
import { ListModal } from '@/features/Editing/lists/ListModal';
import { SearchableList } from '@/features/Editing/lists/SearchableList';
import { formatFullName } from '@/features/Membership/memberNames';

import { getClubSearchText } from '../clubs/getClubSearchText';

interface EditorRoleModalProps {
  member: MemberSummary;
  onClose: () => void;
}

export function EditorRoleModal({ member, onClose }: EditorRoleModalProps) {
  const { t } = useTranslation('administration');
  const services = useServices();
  const [editorClubIds, setEditorClubIds] = useState(member.editorClubIds);

  // The order follows the roles at opening, so that a row does not move when it is tapped.
  const sortRelatedClubsFirst = useCallback(
    (clubs: Club[]) => sort(clubs, ({ id }) => !member.editorClubIds.includes(id) && !member.clubIds.includes(id)),
    [member],
  );
  const clubs = useDerivedResource(useClubs(), sortRelatedClubsFirst);

  const roleChange = useOnlineMutation(async (clubId: string) => {
    const request = { memberId: member.id, clubId, isEditor: !editorClubIds.includes(clubId) };
    setEditorClubIds((await setEditorRole(services, request)).editorClubIds);
  });

  return (
    <ListModal
      title={formatFullName(member)}
      subtitle={t('editors.clubCount', { count: editorClubIds.length })}
      onClose={onClose}
    >
      <SearchableList
        resource={clubs}
        errorTitle={t('clubs.loadFailed')}
        emptyState={{ icon: 'users', title: t('clubs.empty.title'), message: t('editors.noClubs') }}
        searchPlaceholder={t('clubs.search')}
        getSearchText={getClubSearchText}
        header={<HintText>{t('editors.hint')}</HintText>}
        writeError={roleChange.error}
        renderRow={(club) => (
          <ChoiceRow
            role="checkbox"
            title={club.name}
            subtitle={member.clubIds.includes(club.id) ? t('editors.ownClub') : club.region}
            isChecked={editorClubIds.includes(club.id)}
            isDisabled={roleChange.isPending}
            onPress={() => roleChange.mutate(club.id)}
          />
        )}
      />
    </ListModal>
  );
}
