import { roundToDecimals } from '@favonio/domain';

/** Stands for an absent value, which must never read as 0. */
export const MISSING_VALUE = '—';

/** Prints a typographic minus. The decimal point is the Swiss convention for measurements. */
export function formatNumber(value: number | null | undefined, decimalCount = 0): string {
  if (value === null || value === undefined) {
    return MISSING_VALUE;
  }
  return roundToDecimals(value, decimalCount).toFixed(decimalCount).replace('-', '−');
}

/** "+8", "−3.2" or "0": at most one decimal. */
export function formatSignedNumber(value: number): string {
  const rounded = roundToDecimals(value, 1);
  return `${rounded > 0 ? '+' : ''}${formatNumber(rounded, Number.isInteger(rounded) ? 0 : 1)}`;
}

/** "12/22" or "12/—". */
export function formatMeanAndGust(wind: { windKmh: number | null; gustKmh: number | null }): string {
  return `${formatNumber(wind.windKmh)}/${formatNumber(wind.gustKmh)}`;
}

/** "230 m", "2.6 km" or "17 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  return `${formatNumber(distanceM / 1000, distanceM < 9950 ? 1 : 0)} km`;
}

/** "0.4 MB" or "14 MB". */
export function formatMegabytes(sizeBytes: number): string {
  const megabytes = sizeBytes / 1_000_000;
  return `${formatNumber(megabytes, megabytes < 9.95 ? 1 : 0)}\u00a0MB`;
}
