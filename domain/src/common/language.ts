import { z } from 'zod';

export const LANGUAGES = ['de', 'fr', 'it', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
