import {
  createMemberSearchTerms,
  MEMBER_ROLES,
  memberContactSchema,
  memberSchema,
  MEMBERSHIP_STATUSES,
} from '@favonio/domain';
import type { z } from 'zod';

import {
  createEnumListParser,
  createEnumParser,
  parseDate,
  parseDigitString,
  parseList,
  parseText,
} from '../csv/cellParsers';
import type { ColumnError, ImportKind, PlannedWrite } from '../ImportKind';
import { addDocumentWrite, findUnknownReferences, readClubIds, readFieldsById } from './storedDocuments';

const memberRowSchema = memberSchema
  .omit({ authSubject: true })
  .extend({ email: memberContactSchema.shape.email.nullable() })
  .refine(({ roles, editorClubIds }) => roles.includes('editor') === editorClubIds.length > 0, {
    path: ['editorClubIds'],
    error: 'editorClubIds must name a club if roles contains editor, and must be empty otherwise',
  });

const parseRoles = createEnumListParser(MEMBER_ROLES);

/** Sign-in finds a member by number, so two members must never share one. */
function findMemberNoConflicts({ changedFields }: PlannedWrite, idsByMemberNo: Map<unknown, string>): ColumnError[] {
  const holderId = 'memberNo' in changedFields ? idsByMemberNo.get(changedFields.memberNo) : undefined;
  return holderId ? [{ columnName: 'memberNo', cause: `The member with the id "${holderId}" has this number` }] : [];
}

export const memberImport: ImportKind<z.infer<typeof memberRowSchema>> = {
  schema: memberRowSchema,
  cellParsers: {
    id: parseDigitString,
    // Sign-in looks the number up in upper case.
    memberNo: (text) => parseDigitString(text).toUpperCase(),
    firstName: parseText,
    lastName: parseText,
    birthDate: parseDate,
    email: (text) => text.toLowerCase(),
    clubIds: parseList,
    membershipStatus: createEnumParser(MEMBERSHIP_STATUSES),
    validUntil: parseDate,
    roles: (text) => parseRoles(`member ${text}`),
    editorClubIds: parseList,
  },
  defaultFields: { email: null, clubIds: [], roles: ['member'], editorClubIds: [] },
  uniqueColumnNames: ['id', 'memberNo'],
  createOnlyColumnNames: ['roles', 'editorClubIds'],
  isEditableInApp: false,

  async readStoredFields(firestore) {
    const members = await readFieldsById(firestore.collection('members').select(...Object.keys(memberSchema.shape)));
    const contacts = await readFieldsById(firestore.collection('memberContacts'));
    return new Map([...members].map(([id, member]) => [id, { ...member, email: contacts.get(id)?.email ?? null }]));
  },

  async createReferenceValidator(firestore, _writes, storedFieldsById) {
    const clubs = { entityName: 'club', ids: await readClubIds(firestore) };
    const idsByMemberNo = new Map([...storedFieldsById].map(([id, member]) => [member.memberNo, id]));
    return (write) => [
      ...findMemberNoConflicts(write, idsByMemberNo),
      ...findUnknownReferences(write, 'clubIds', clubs),
      ...findUnknownReferences(write, 'editorClubIds', clubs),
    ];
  },

  addWrite(firestore, batch, write) {
    const { email, ...memberFields } = write.changedFields;
    addDocumentWrite(batch, firestore.collection('members'), write, {
      ...memberFields,
      ...(write.isNew ? { authSubject: null } : {}),
      searchTerms: createMemberSearchTerms(write.entity),
    });

    const contact = firestore.collection('memberContacts').doc(write.entity.id);
    if (email) {
      batch.set(contact, { email });
    } else if (email === null) {
      batch.delete(contact);
    }
  },
};
