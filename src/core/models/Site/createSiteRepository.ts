import { listChangedSiteFields, siteSchema, type Site } from '@favonio/domain';
import { doc, getDocFromServer, serverTimestamp, updateDoc, type Firestore } from 'firebase/firestore';

import { parseDocument, runMemberRequest } from '@/core/services/memberRequests';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import {
  createWritableCollectionRepository,
  type WritableCollection,
} from '@/core/writes/createWritableCollectionRepository';

import { SiteConflictError } from './SiteConflictError';

const COLLECTION_NAME = 'sites';

/** `saveDocument` takes the site with its next revision, and rejects with a SiteConflictError if that is taken. */
export function createSiteRepository(firestore: Firestore): WritableCollection<Site> {
  const repository = createWritableCollectionRepository(firestore, COLLECTION_NAME, siteSchema);

  function updateSite({ id, ...fields }: Site): Promise<void> {
    return runMemberRequest(() =>
      updateDoc(doc(firestore, COLLECTION_NAME, id), { ...fields, updatedAt: serverTimestamp() }),
    );
  }

  async function fetchSite(siteId: string): Promise<Site | null> {
    const snapshot = await runMemberRequest(() => getDocFromServer(doc(firestore, COLLECTION_NAME, siteId)));
    return snapshot.exists() ? parseDocument(snapshot, siteSchema) : null;
  }

  return {
    ...repository,

    async saveDocument(site) {
      try {
        await (site.revision === 1 ? repository.saveDocument(site) : updateSite(site));
      } catch (error) {
        // The rules give no reason for a denial, so the stored revision tells a conflict from a missing role.
        const currentSite = error instanceof RefusedRequestError ? await fetchSite(site.id) : null;
        if (currentSite === null || currentSite.revision < site.revision) {
          throw error;
        }
        // Equal fields mean that an earlier attempt, which had timed out, was stored after all.
        if (listChangedSiteFields(currentSite, site).length > 0) {
          throw new SiteConflictError(currentSite);
        }
      }
    },
  };
}
