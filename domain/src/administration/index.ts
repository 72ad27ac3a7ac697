export * from './deleteClubRequest';
export * from './editorRoles';
export * from './feedbackList';
export * from './formSchemas';
export * from './memberSearch';
export * from './page';
export * from './searchTerms';
export * from './stationPairEditing';
