import { canEditClub, isAdmin, type Member } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { useClubsByIds } from '../hooks/useClubsByIds';

/** The entries of editors and admins. Draws nothing for other members. */
export function ManagementMenu({ member }: { member: Member }) {
  const { t } = useTranslation('membership');
  const navigation = useAppNavigation();
  const editorClubs = useClubsByIds(member.editorClubIds).filter((club) => canEditClub(member, club.id));
  if (editorClubs.length === 0 && !isAdmin(member)) {
    return null;
  }
  return (
    <Card isList>
      <DividedList>
        {editorClubs.map((club) => (
          <ListRow
            key={club.id}
            icon="users"
            title={club.name}
            subtitle={t('menu.editorClub')}
            onPress={() => navigation.navigate('Club', { clubId: club.id })}
          />
        ))}
        {isAdmin(member) && (
          <ListRow
            icon="shield"
            title={t('menu.administration')}
            onPress={() => navigation.navigate('Administration')}
          />
        )}
      </DividedList>
    </Card>
  );
}
