import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { radius, size } from '@/constants/layout';
import type { CachedQuery } from '@/core/cache/CachedQuery';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

import { useFirstDefinedValue } from '../hooks/useFirstDefinedValue';
import { MessageScreen } from './MessageScreen';

interface EntityLoaderProps<Entity> {
  screenTitle: string;
  query: CachedQuery<Entity[]>;
  entityId: string;
  children: (entity: Entity) => ReactNode;
}

/** Finds the entity that a screen edits. Later changes to it are ignored, so that they do not reset the form. */
export function EntityLoader<Entity extends { id: string }>(props: EntityLoaderProps<Entity>) {
  const { screenTitle, query, entityId, children } = props;
  const { t } = useTranslation('siteEditor');
  const entities = useCachedQuery(query);
  const entity = useFirstDefinedValue(entities.data?.find(({ id }) => id === entityId));

  if (entity) {
    return children(entity);
  }
  if (entities.data) {
    return (
      <MessageScreen
        screenTitle={screenTitle}
        icon="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader title={screenTitle} />}>
      <AsyncPanel resource={entities} errorTitle={t('loadFailed')} skeleton={<FormSkeleton />}>
        {() => null}
      </AsyncPanel>
    </ScrollScreen>
  );
}

function FormSkeleton() {
  return (
    <Card>
      <Skeleton width="30%" height={14} />
      <Skeleton height={size.input} borderRadius={radius.input} />
      <Skeleton width="40%" height={14} />
      <Skeleton height={size.input} borderRadius={radius.input} />
      <Skeleton width="25%" height={14} />
      <Skeleton height={120} borderRadius={radius.input} />
    </Card>
  );
}
