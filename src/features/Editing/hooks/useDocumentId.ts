import { useState } from 'react';

import type { WritableCollection } from '@/core/writes/createWritableCollectionRepository';

/** The id of the edited entity, or a new id that is the same for every save attempt of this form. */
export function useDocumentId<Entity extends { id: string }>(
  repository: WritableCollection<Entity>,
  entity: Entity | undefined,
): string {
  const [documentId] = useState(() => entity?.id ?? repository.createDocumentId());
  return documentId;
}
