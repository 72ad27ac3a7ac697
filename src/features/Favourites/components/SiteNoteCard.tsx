import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/layout';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useSiteNote } from '@/core/models/SiteNote/SiteNote';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { NoteSyncStatus } from './NoteSyncStatus';

function NoteInvitation(buttonProps: { label: string; icon: IconName; onPress: () => void }) {
  const { t } = useTranslation('favourites');
  return (
    <>
      <AppText color="textSecondary">{t('note.invitation')}</AppText>
      <Button variant="secondary" {...buttonProps} />
    </>
  );
}

export function SiteNoteCard({ site }: { site: Site }) {
  const { t } = useTranslation('favourites');
  const navigation = useAppNavigation();
  const isSignedIn = useSessionMemberId() !== null;
  const note = useSiteNote(site.id);
  const openEditor = () => navigation.navigate('SiteNoteEditor', { siteId: site.id });

  return (
    <Card>
      <SectionHeader icon="lock" title={t('note.title')}>
        {note.data && (
          <View style={styles.editButton}>
            <IconButton icon="edit-2" label={t('note.edit')} onPress={openEditor} />
          </View>
        )}
      </SectionHeader>
      {isSignedIn ? (
        <AsyncPanel
          resource={omitOfflineLabel(note)}
          errorTitle={t('note.loadFailed')}
          skeleton={<Skeleton height={40} />}
          empty={<NoteInvitation label={t('note.add')} icon="plus" onPress={openEditor} />}
        >
          {({ id, text }) => (
            <>
              <AppText selectable>{text}</AppText>
              <NoteSyncStatus noteId={id} />
            </>
          )}
        </AsyncPanel>
      ) : (
        <NoteInvitation label={t('note.signIn')} icon="log-in" onPress={() => navigation.navigate('SignIn')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { margin: -spacing.md },
});
