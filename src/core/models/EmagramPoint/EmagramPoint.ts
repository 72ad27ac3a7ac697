export { createEmagramPointRepository } from './createEmagramPointRepository';
export { deleteEmagramPoint, saveEmagramPoint } from './emagramPointWrites';
export { emagramPointsQuery, useEmagramPoints } from './useEmagramPoints';
