import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useSite } from '@/core/models/Site/Site';
import type { RootScreenProps } from '@/core/navigation/routes';

import { SiteNoteEditor } from '../components/SiteNoteEditor';

export function SiteNoteEditorScreen({ route }: RootScreenProps<'SiteNoteEditor'>) {
  const { siteId } = route.params;
  const { t } = useTranslation('favourites');
  const site = useSite(siteId);
  return (
    <FormScreen header={<ScreenHeader title={t('note.title')} subtitle={site.data?.name} />}>
      <SiteNoteEditor key={siteId} siteId={siteId} />
    </FormScreen>
  );
}
