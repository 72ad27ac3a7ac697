import { positionSchema } from '@favonio/domain';
import { z } from 'zod';

/** Unlike z.coerce.number, this does not read an empty parameter as 0. */
const decimalSchema = z.string().regex(z.regexes.number, 'Expected a decimal number').transform(Number);

export const positionQuerySchema = z.object({ lat: decimalSchema, lon: decimalSchema }).pipe(positionSchema);
