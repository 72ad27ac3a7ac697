import type { SiteNote } from '@favonio/domain';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

import { useOwnedDocuments } from '../Mutation/Mutation';

/** Includes a queued or refused change. The data is null if the member has no note on the site. */
export function useSiteNote(siteId: string): Resource<SiteNote | null> {
  const findNote = useCallback((notes: SiteNote[]) => notes.find((note) => note.siteId === siteId) ?? null, [siteId]);
  return useDerivedResource(useOwnedDocuments('siteNotes'), findNote);
}
