export { createAdministrationRepository, type AdministrationRepository } from './createAdministrationRepository';
export { setFeedbackStatus, useFeedbackList } from './feedbackLists';
export { setEditorRole, useMemberSearch } from './memberLists';
export type { PagedList } from './pagedLists';
