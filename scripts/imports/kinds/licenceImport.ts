import { LICENCE_CATEGORIES, LICENCE_LEVELS, licenceSchema, type Licence } from '@favonio/domain';

import { createEnumParser, parseDate, parseDigitString, parseList, parseText } from '../csv/cellParsers';
import type { ImportKind } from '../ImportKind';
import { addDocumentWrite, findUnknownReferences, readFieldsById } from './storedDocuments';

/** An endorsement can contain spaces. */
const ENDORSEMENT_SEPARATOR_PATTERN = /[,;|\n]/;

export const licenceImport: ImportKind<Licence> = {
  schema: licenceSchema,
  cellParsers: {
    id: parseText,
    memberId: parseDigitString,
    category: createEnumParser(LICENCE_CATEGORIES),
    level: createEnumParser(LICENCE_LEVELS),
    number: parseText,
    issuedOn: parseDate,
    validUntil: parseDate,
    endorsements: (text) => parseList(text, ENDORSEMENT_SEPARATOR_PATTERN),
  },
  defaultFields: { validUntil: null, endorsements: [] },
  uniqueColumnNames: ['id'],
  createOnlyColumnNames: [],
  isEditableInApp: false,

  readStoredFields: (firestore) => readFieldsById(firestore.collection('licences')),

  async createReferenceValidator(firestore) {
    const members = { entityName: 'member', ids: await readFieldsById(firestore.collection('members').select()) };
    return (write) => findUnknownReferences(write, 'memberId', members);
  },

  addWrite(firestore, batch, write) {
    addDocumentWrite(batch, firestore.collection('licences'), write, write.changedFields);
  },
};
