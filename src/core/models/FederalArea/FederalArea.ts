export { useNearbyFederalAreas } from './useNearbyFederalAreas';
