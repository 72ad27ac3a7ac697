import {
  COUNTRY_BOUNDS,
  idSchema,
  isInsideBounds,
  ORIENTATIONS,
  SITE_STATUSES,
  SITE_TYPES,
  siteInputSchema,
  type SiteInput,
} from '@favonio/domain';
import { FieldValue } from 'firebase-admin/firestore';

import {
  createEnumListParser,
  createEnumParser,
  parseInteger,
  parseList,
  parseMultilineText,
  parseNumber,
  parseText,
} from '../csv/cellParsers';
import type { ImportKind } from '../ImportKind';
import { addDocumentWrite, findUnknownReferences, readClubIds, readFieldsById } from './storedDocuments';

const IMPORT_AUTHOR = 'import';

export const siteImport: ImportKind<SiteInput & { id: string }> = {
  schema: siteInputSchema.safeExtend({ id: idSchema }),
  cellParsers: {
    id: parseText,
    clubId: parseText,
    name: parseText,
    type: createEnumParser(SITE_TYPES),
    lat: parseNumber,
    lon: parseNumber,
    altitudeM: parseInteger,
    orientations: createEnumListParser(ORIENTATIONS),
    description: parseMultilineText,
    restrictions: parseMultilineText,
    status: createEnumParser(SITE_STATUSES),
    landingSiteIds: parseList,
  },
  defaultFields: { orientations: [], description: '', restrictions: '', status: 'open', landingSiteIds: [] },
  uniqueColumnNames: ['id'],
  createOnlyColumnNames: ['status'],
  isEditableInApp: true,

  findWarning({ lat, lon }) {
    const isOutside =
      typeof lat === 'number' && typeof lon === 'number' && !isInsideBounds({ lat, lon }, COUNTRY_BOUNDS);
    return isOutside ? `lat ${lat}, lon ${lon} lies outside Switzerland and its border areas` : null;
  },

  readStoredFields: (firestore) => readFieldsById(firestore.collection('sites')),

  async createReferenceValidator(firestore, writes, storedFieldsById) {
    const clubIds = await readClubIds(firestore);
    const sitesById = new Map(storedFieldsById);
    for (const { entity } of writes.filter((write) => clubIds.has(write.entity.clubId))) {
      sitesById.set(entity.id, entity);
    }
    const landingIds = new Set([...sitesById].filter(([, site]) => site.type === 'landing').map(([id]) => id));
    return (write) => [
      ...findUnknownReferences(write, 'clubId', { entityName: 'club', ids: clubIds }),
      ...findUnknownReferences(write, 'landingSiteIds', { entityName: 'landing', ids: landingIds }),
    ];
  },

  addWrite(firestore, batch, write) {
    addDocumentWrite(batch, firestore.collection('sites'), write, {
      ...write.changedFields,
      revision: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
      updatedBy: IMPORT_AUTHOR,
    });
  },
};
