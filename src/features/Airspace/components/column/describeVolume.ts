import { getAirspaceCategory, type AirspaceVolume } from '@favonio/domain';
import type { TFunction } from 'i18next';

import { formatApproximateAltitude, formatLevel, formatLimits } from '../../formatLimits';

function listNotes(t: TFunction<'airspace'>, { airspace, isBelowTerrain }: AirspaceVolume): string[] {
  const { floor, ceiling, activations } = airspace;
  return [
    floor.alternative && t('volume.alternativeFloor', { level: formatLevel(floor.alternative) }),
    ceiling.alternative && t('volume.alternativeCeiling', { level: formatLevel(ceiling.alternative) }),
    activations.includes('hx') && t('activation.hx.hint'),
    activations.includes('dabs') && t('activation.dabs.hint'),
    isBelowTerrain && t('volume.belowTerrain'),
  ].filter((note) => typeof note === 'string');
}

/** What the column's axis shows to sighted users. */
function listApproximateLimits(t: TFunction<'airspace'>, { floor, ceiling, startsAtGround }: AirspaceVolume): string[] {
  const hasFloor = floor.isKnown && !startsAtGround;
  return [
    hasFloor && t('volume.approximateFloor', { altitude: formatApproximateAltitude(floor.altitudeM) }),
    ceiling.isKnown && t('volume.approximateCeiling', { altitude: formatApproximateAltitude(ceiling.altitudeM) }),
  ].filter((limit) => limit !== false);
}

export function describeVolume(t: TFunction<'airspace'>, volume: AirspaceVolume) {
  const { airspace } = volume;
  const { name, icaoClass, activations } = airspace;
  const typeLabel = icaoClass ? t('volume.icaoClass', { icaoClass }) : t(`category.${getAirspaceCategory(airspace)}`);
  const limits = formatLimits(airspace, t('ground'));
  const badges = activations.map((activation) => t(`activation.${activation}.badge`));
  const notes = listNotes(t, volume);
  const spokenParts = [name, typeLabel, limits, ...listApproximateLimits(t, volume), ...badges, ...notes];
  return { typeLabel, limits, badges, notes, accessibilityLabel: spokenParts.join(', ') };
}
