import { z } from 'zod';

import { idSchema } from '../common';

export const deleteClubRequestSchema = z.object({ clubId: idSchema });
export type DeleteClubRequest = z.infer<typeof deleteClubRequestSchema>;
