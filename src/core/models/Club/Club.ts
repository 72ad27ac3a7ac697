export { clubsQuery, useClub, useClubs } from './clubHooks';
export { deleteClub, saveClub } from './clubWrites';
export { createClubRepository } from './createClubRepository';
