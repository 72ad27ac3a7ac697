import {
  createRoundedCoordinate,
  isoDateSchema,
  ringsSchema,
  type Airspace,
  type AirspaceActivation,
} from '@favonio/domain';
import { z } from 'zod';

import { ProviderError } from '../ProviderError';
import { shvLimitSchema } from './shvLimitSchema';

/** "CTA Zurich Alps MIL ON" applies during military flying hours. Only its name says so. */
const MILITARY_HOURS_PATTERN = /\bMIL ON\b/;

// An unreadable optional property falls back to the cautious value, so that it does not cost the whole zone.
const textSchema = z
  .string()
  .transform((text) => text.replaceAll('\r\n', '\n').trim())
  .catch('');
const flagSchema = z.boolean().catch(false);
const openDateSchema = isoDateSchema.nullable().catch(null);

const coordinateSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]) => createRoundedCoordinate(lon, lat));

const featureSchema = z.object({
  geometry: z.object({
    type: z.literal('Polygon'),
    coordinates: z.array(z.array(coordinateSchema)).pipe(ringsSchema),
  }),
  properties: z.object({
    ID: textSchema,
    Name: z.string().trim().min(1),
    ASType: textSchema,
    ASClass: textSchema,
    Lower: shvLimitSchema,
    Upper: shvLimitSchema,
    HX: flagSchema,
    DABS: flagSchema,
    Dropzone: flagSchema,
    InactiveByAgreement: flagSchema,
    Informational: flagSchema,
    Validity: z.array(z.object({ ValidFrom: openDateSchema, ValidTo: openDateSchema })).catch([]),
    Callsign: textSchema,
    Frequency: textSchema,
    AdditionalInfos: textSchema,
  }),
});
type ShvFeature = z.infer<typeof featureSchema>;

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

function listActivations({ HX, DABS, Name }: ShvFeature['properties']): AirspaceActivation[] {
  const activations = [HX && 'hx', DABS && 'dabs', MILITARY_HOURS_PATTERN.test(Name) && 'militaryHours'] as const;
  return activations.filter((activation) => activation !== false);
}

function createAirspace({ geometry, properties }: ShvFeature, featureIndex: number): Airspace {
  return {
    // Wildlife zones have no documented ID.
    id: properties.ID || `feature-${featureIndex}`,
    name: properties.Name,
    type: properties.ASType,
    icaoClass: properties.ASClass || null,
    floor: properties.Lower,
    ceiling: properties.Upper,
    activations: listActivations(properties),
    isInformational: properties.Informational,
    hasDropZone: properties.Dropzone,
    hasLocalAgreement: properties.InactiveByAgreement,
    validityPeriods: properties.Validity.map((period) => ({ validFrom: period.ValidFrom, validTo: period.ValidTo })),
    callsign: properties.Callsign,
    frequency: properties.Frequency,
    remarks: properties.AdditionalInfos,
    rings: geometry.coordinates,
  };
}

/** Parses the airspace or the wildlife feed. An invalid feature is left out and passed to `onInvalidFeature`. */
export function parseShvAirspaces(featureCollection: unknown, onInvalidFeature?: (cause: string) => void): Airspace[] {
  const collection = featureCollectionSchema.safeParse(featureCollection);
  if (!collection.success) {
    throw new ProviderError('featureCollection must have a features array', { cause: collection.error });
  }
  return collection.data.features.flatMap((input, featureIndex) => {
    const feature = featureSchema.safeParse(input);
    if (!feature.success) {
      onInvalidFeature?.(`features[${featureIndex}]: ${z.prettifyError(feature.error)}`);
      return [];
    }
    return createAirspace(feature.data, featureIndex);
  });
}
