import type { Site } from '@favonio/domain';
import { Platform } from 'react-native';

/** Opens Apple Maps on iOS, and the maps app of the pilot's choice on Android. */
export function createDirectionsUrl({ lat, lon, name }: Site): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lon}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
