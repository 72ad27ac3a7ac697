import { clubSchema, type Club } from '@favonio/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { parseMultilineText, parseText } from '../csv/cellParsers';
import type { ImportKind } from '../ImportKind';
import { addDocumentWrite, readFieldsById } from './storedDocuments';

export const clubImport: ImportKind<Club> = {
  schema: clubSchema,
  cellParsers: {
    id: parseText,
    name: parseText,
    region: parseText,
    contactNote: parseMultilineText,
    websiteUrl: (text) => text.replace(/^https:/i, 'https:'),
  },
  defaultFields: { region: '', contactNote: '', websiteUrl: null },
  uniqueColumnNames: ['id'],
  createOnlyColumnNames: [],
  isEditableInApp: true,

  readStoredFields: (firestore) => readFieldsById(firestore.collection('clubs')),

  addWrite(firestore, batch, write) {
    const fields = { ...write.changedFields, updatedAt: FieldValue.serverTimestamp() };
    addDocumentWrite(batch, firestore.collection('clubs'), write, fields);
  },
};
