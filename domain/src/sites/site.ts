import { z } from 'zod';

import { epochMsSchema, idSchema } from '../common';
import { ORIENTATIONS, positionSchema } from '../geometry';

export const SITE_TYPES = ['takeoff', 'landing'] as const;
export type SiteType = (typeof SITE_TYPES)[number];

export const SITE_STATUSES = ['open', 'restricted', 'closed', 'retired'] as const;
export type SiteStatus = (typeof SITE_STATUSES)[number];

export const SITE_LIMITS = {
  minNameLength: 3,
  maxNameLength: 80,
  minAltitudeM: 190,
  maxAltitudeM: 4800,
  maxTextLength: 2000,
  maxLandingCount: 10,
} as const;

const siteFieldsSchema = positionSchema.extend({
  clubId: idSchema,
  name: z.string().trim().min(SITE_LIMITS.minNameLength).max(SITE_LIMITS.maxNameLength),
  type: z.enum(SITE_TYPES),
  altitudeM: z.int().min(SITE_LIMITS.minAltitudeM).max(SITE_LIMITS.maxAltitudeM),
  orientations: z.array(z.enum(ORIENTATIONS)),
  description: z.string().trim().max(SITE_LIMITS.maxTextLength),
  restrictions: z.string().trim().max(SITE_LIMITS.maxTextLength),
  status: z.enum(SITE_STATUSES),
  landingSiteIds: z.array(idSchema).max(SITE_LIMITS.maxLandingCount),
});

const orientationFieldsSchema = siteFieldsSchema.pick({ type: true, orientations: true });

/** The fields that an editor or an import supplies. */
export const siteInputSchema = siteFieldsSchema
  .refine((site) => site.type === 'landing' || site.orientations.length > 0, {
    path: ['orientations'],
    error: 'orientations must not be empty when type is takeoff',
    // Also runs when an unrelated field is missing, so that a form shows all its errors at once.
    when: ({ value, issues }) => issues.length === 0 || orientationFieldsSchema.safeParse(value).success,
  })
  .refine((site) => site.type === 'takeoff' || site.landingSiteIds.length === 0, {
    path: ['landingSiteIds'],
    error: 'landingSiteIds must be empty when type is landing',
  });
export type SiteInput = z.infer<typeof siteInputSchema>;

export const siteSchema = siteInputSchema.safeExtend({
  id: idSchema,
  /** Rises by one with each write, so that a concurrent edit is detected. */
  revision: z.int().positive(),
  updatedAt: epochMsSchema,
  updatedBy: z.string(),
});
export type Site = z.infer<typeof siteSchema>;
