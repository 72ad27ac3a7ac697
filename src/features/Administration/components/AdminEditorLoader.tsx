import type { ReactNode } from 'react';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { EntityLoader } from '@/features/Editing/components/EntityLoader';

import { AdminGuard } from './AdminGuard';

interface AdminEditorLoaderProps<Entity> {
  screenTitle: string;
  query: CachedQuery<Entity[]>;
  /** Undefined for a new entity. */
  entityId: string | undefined;
  children: (entity?: Entity) => ReactNode;
}

export function AdminEditorLoader<Entity extends { id: string }>(props: AdminEditorLoaderProps<Entity>) {
  const { screenTitle, entityId, children } = props;
  return (
    <AdminGuard screenTitle={screenTitle}>
      {entityId === undefined ? children() : <EntityLoader {...props} entityId={entityId} />}
    </AdminGuard>
  );
}
