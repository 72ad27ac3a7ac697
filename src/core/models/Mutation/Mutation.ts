export { enqueueMutation, removeMutations, restoreMutationQueue, useMutationQueue } from './mutationQueue';
export { getOwnedDocuments, useOwnedDocumentPrefetch, useOwnedDocuments, useQueuedMutations } from './ownedDocuments';
export { useMutationSender } from './useMutationSender';
