export { createEmagramPointRepository } from './createEmagramPointRepository';
export { emagramPointsQuery, useEmagramPoints } from './useEmagramPoints';
