import { z } from 'zod';

import { memberIdSchema } from '../members';
import { favouriteSchema, type Favourite } from './favourite';
import { feedbackSchema, type Feedback } from './feedback';
import { siteNoteSchema, type SiteNote } from './siteNote';

/** The document type of each collection that users write for themselves. */
export interface OwnedDocuments {
  favourites: Favourite;
  siteNotes: SiteNote;
  feedback: Feedback;
}
export type OwnedCollectionName = keyof OwnedDocuments;

/** A change to one document that the server has not confirmed. */
export interface Mutation<Name extends OwnedCollectionName = OwnedCollectionName> {
  collectionName: Name;
  documentId: string;
  /** Null deletes the document. */
  document: OwnedDocuments[Name] | null;
  /** Null for a guest's feedback. */
  memberId: string | null;
  /** A refused mutation is kept for its text, and is not sent again. */
  isRefused?: boolean;
}

const commonFieldsSchema = z.object({
  documentId: z.string(),
  memberId: memberIdSchema.nullable(),
  isRefused: z.boolean().optional(),
});

export const mutationSchema: z.ZodType<Mutation> = z.discriminatedUnion('collectionName', [
  commonFieldsSchema.extend({ collectionName: z.literal('favourites'), document: favouriteSchema.nullable() }),
  commonFieldsSchema.extend({ collectionName: z.literal('siteNotes'), document: siteNoteSchema.nullable() }),
  commonFieldsSchema.extend({ collectionName: z.literal('feedback'), document: feedbackSchema.nullable() }),
]);

export function applyMutations<Name extends OwnedCollectionName>(
  documents: OwnedDocuments[Name][],
  mutations: Mutation<Name>[],
): OwnedDocuments[Name][] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const { documentId, document } of mutations) {
    if (document === null) {
      documentsById.delete(documentId);
    } else {
      documentsById.set(documentId, document);
    }
  }
  return [...documentsById.values()];
}
