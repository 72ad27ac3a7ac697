import {
  hasConflictingAltitudes,
  isGroundLimit,
  type Airspace,
  type PublishedAltitude,
  type PublishedLevel,
} from '@favonio/domain';

const NO_BREAK_SPACE = '\u00A0';
const SUFFIX_BY_DATUM = { AMSL: '', AGL: `${NO_BREAK_SPACE}AGL`, FL: `${NO_BREAK_SPACE}STD` };

/** The charts' abbreviation for the ground, in every language. */
const GROUND_ABBREVIATION = 'GND';

function formatValue({ value, unit }: PublishedAltitude): string {
  return unit === 'FL' ? `FL${value}` : `${value}${NO_BREAK_SPACE}${unit}`;
}

function formatAltitude(altitude: PublishedAltitude): string {
  return formatValue(altitude) + (altitude.unit === 'FL' ? '' : SUFFIX_BY_DATUM[altitude.datum]);
}

/** "1500 m (5000 ft)", "300 m (1000 ft) AGL", "FL195", or "2600 m STD (FL75)" where the charts disagree. */
export function formatLevel(level: PublishedLevel): string {
  const { metric, imperial } = level;
  if (imperial === null) {
    return formatAltitude(metric);
  }
  if (hasConflictingAltitudes(level)) {
    return `${formatAltitude(metric)} (${formatAltitude(imperial)})`;
  }
  if (imperial.unit === 'FL') {
    return formatValue(imperial);
  }
  return `${formatValue(metric)} (${formatValue(imperial)})${SUFFIX_BY_DATUM[metric.datum]}`;
}

/** Leaves out the feet where they agree with the metres. */
function formatShortLevel(level: PublishedLevel): string {
  const hasRedundantFeet = level.imperial?.unit === 'ft' && !hasConflictingAltitudes(level);
  return hasRedundantFeet ? formatAltitude(level.metric) : formatLevel(level);
}

/** "Ground – 1500 m (5000 ft)". */
export function formatLimits({ floor, ceiling }: Airspace, groundLabel: string): string {
  return `${isGroundLimit(floor) ? groundLabel : formatLevel(floor)} – ${formatLevel(ceiling)}`;
}

/** "GND–1500 m", for map labels. */
export function formatShortLimits({ floor, ceiling }: Airspace): string {
  return `${isGroundLimit(floor) ? GROUND_ABBREVIATION : formatShortLevel(floor)}–${formatShortLevel(ceiling)}`;
}

/** "≈ 1820 m". */
export function formatApproximateAltitude(altitudeM: number): string {
  return ['≈', altitudeM, 'm'].join(NO_BREAK_SPACE);
}
