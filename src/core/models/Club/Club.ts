export { clubsQuery, useClub, useClubs } from './clubHooks';
export { createClubRepository } from './createClubRepository';
