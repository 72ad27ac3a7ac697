import { sortLicences } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { useLicences } from '@/core/models/Member/Member';
import { useToday } from '@/hooks/useToday';

import { SyncTime } from '../SyncTime';
import { LicenceCard } from './LicenceCard';

export function LicenceTab() {
  const { t } = useTranslation('membership');
  const today = useToday();
  const resource = useLicences();
  return (
    <>
      <AsyncPanel
        resource={resource}
        errorTitle={t('licence.loadFailed')}
        skeleton={
          <Card isList>
            <SkeletonRows />
          </Card>
        }
        empty={
          <Card>
            <EmptyState icon="award" title={t('licence.emptyTitle')} message={t('licence.emptyMessage')} />
          </Card>
        }
      >
        {(licences) =>
          sortLicences(licences, today).map((licence) => <LicenceCard key={licence.id} licence={licence} />)
        }
      </AsyncPanel>
      <SyncTime syncedAtMs={resource.syncedAtMs} isCentred />
    </>
  );
}
