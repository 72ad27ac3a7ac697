import { useTranslation } from 'react-i18next';

import { noticesQuery } from '@/core/models/Notice/Notice';
import type { RootScreenProps } from '@/core/navigation/routes';
import { EntityLoader } from '@/features/Editing/components/EntityLoader';

import { EditableSiteLoader } from '../components/EditableSiteLoader';
import { NoticeForm } from '../notices/NoticeForm';

export function NoticeEditorScreen({ route }: RootScreenProps<'NoticeEditor'>) {
  const { t } = useTranslation('siteEditor');
  const { siteId, noticeId } = route.params;
  const screenTitle = t(noticeId === undefined ? 'notice.new' : 'notice.edit');
  return (
    <EditableSiteLoader screenTitle={screenTitle} siteId={siteId}>
      {(site, member) =>
        noticeId === undefined ? (
          <NoticeForm site={site} memberId={member.id} />
        ) : (
          <EntityLoader screenTitle={screenTitle} query={noticesQuery} entityId={noticeId}>
            {(notice) => <NoticeForm site={site} memberId={member.id} notice={notice} />}
          </EntityLoader>
        )
      }
    </EditableSiteLoader>
  );
}
