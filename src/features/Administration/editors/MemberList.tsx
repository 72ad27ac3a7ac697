import { splitSearchWords, type MemberSummary } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { useMemberSearch } from '@/core/models/Administration/Administration';
import { CardSegment } from '@/features/Editing/lists/CardSegment';
import { ResourceList } from '@/features/Editing/lists/ResourceList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { NextPageButton } from '../components/NextPageButton';
import { EditorRoleModal } from './EditorRoleModal';
import { MemberRow } from './MemberRow';

const SEARCH_DELAY_MS = 300;

export function MemberList() {
  const { t } = useTranslation('administration');
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<MemberSummary | null>(null);
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const members = useMemberSearch(debouncedText);
  const isSearching = splitSearchWords(debouncedText).length > 0;
  const noMatchKey = members.hasNextPage ? 'editors.noMatchYet' : 'editors.noMatch';

  return (
    <>
      <ResourceList
        resource={members}
        errorTitle={t('editors.loadFailed')}
        emptyState={{ icon: 'search', ...t(isSearching ? noMatchKey : 'editors.empty', { returnObjects: true }) }}
        toolbar={<SearchField placeholder={t('editors.search')} value={searchText} onChangeText={setSearchText} />}
        header={<SectionHeader title={t(isSearching ? 'editors.members' : 'editors.current')} />}
        footer={<NextPageButton list={members} />}
        renderItem={({ item: member, index }) => (
          <CardSegment rowIndex={index} rowCount={members.data?.length ?? 0}>
            <MemberRow member={member} onPress={() => setSelectedMember(member)} />
          </CardSegment>
        )}
      />
      {selectedMember && <EditorRoleModal member={selectedMember} onClose={() => setSelectedMember(null)} />}
    </>
  );
}
