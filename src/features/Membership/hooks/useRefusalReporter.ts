import type { Mutation } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

/** Returns a function that reports a refused mutation, with a link to the text that was kept. */
export function useRefusalReporter(): (mutation: Mutation) => void {
  const { t } = useTranslation('membership');
  const navigation = useAppNavigation();
  const showToast = useToast();

  function createOpenAction({ document }: Mutation) {
    if (document === null || !('text' in document)) {
      return undefined;
    }
    const openEditor =
      'siteId' in document
        ? () => navigation.navigate('SiteNoteEditor', { siteId: document.siteId })
        : () => navigation.navigate('Feedback');
    return { label: t('queue.open'), onPress: openEditor };
  }

  return (mutation) => {
    const subject = mutation.document === null ? 'deletion' : mutation.collectionName;
    showToast({ icon: 'alert-circle', message: t(`queue.refused.${subject}`), action: createOpenAction(mutation) });
  };
}
