import {
  compareByProximity,
  type Language,
  type NearbyFederalArea,
  type NearbyObstacle,
  type NearbyWildlifeZone,
  type ObstacleType,
  type Proximity,
} from '@favonio/domain';
import type { TFunction } from 'i18next';

import { formatLimits } from '../../formatLimits';
import type { NearbyHazards } from '../../hooks/useNearbyHazards';
import type { AirspaceSymbolKind } from '../AirspaceSymbol';

const LINE_OBSTACLE_TYPES: ObstacleType[] = ['cable', 'cableway', 'powerLine'];

export interface HazardDescription {
  id: string;
  symbolKind: AirspaceSymbolKind;
  title: string;
  details: string[];
  proximity: Proximity;
}

function describeObstacle(t: TFunction<'airspace'>, obstacle: NearbyObstacle): HazardDescription {
  const { heightAboveGroundM: heightM, topAltitudeM: altitudeM } = obstacle;
  const height = heightM === null ? t('hazards.unknownHeight') : t('hazards.height', { heightM });
  return {
    id: obstacle.id,
    symbolKind: LINE_OBSTACLE_TYPES.includes(obstacle.type) ? 'cable' : 'mast',
    title: t(`obstacleType.${obstacle.type}`),
    details: altitudeM === null ? [height] : [height, t('hazards.top', { altitudeM })],
    proximity: obstacle,
  };
}

function describeWildlifeZone(t: TFunction<'airspace'>, zone: NearbyWildlifeZone): HazardDescription {
  return {
    id: zone.id,
    symbolKind: 'protectedArea',
    title: zone.name,
    details: [t('areaType.wildlifeZone'), formatLimits(zone, t('ground')), zone.remarks].filter(Boolean),
    proximity: zone,
  };
}

function describeFederalArea(t: TFunction<'airspace'>, area: NearbyFederalArea, language: Language): HazardDescription {
  const typeLabel = t(`areaType.${area.type}`);
  const rule = area.rules[language] || area.rules.de || '';
  return {
    id: area.id,
    symbolKind: 'protectedArea',
    title: area.name || typeLabel,
    details: [typeLabel, rule, area.season].filter(Boolean),
    proximity: area,
  };
}

/** The hazards of all sources in one list, nearest first. */
export function describeHazards(t: TFunction<'airspace'>, hazards: NearbyHazards, language: Language) {
  return [
    ...hazards.obstacles.map((obstacle) => describeObstacle(t, obstacle)),
    ...hazards.wildlifeZones.map((zone) => describeWildlifeZone(t, zone)),
    ...hazards.federalAreas.map((area) => describeFederalArea(t, area, language)),
  ].sort((first, second) => compareByProximity(first.proximity, second.proximity));
}
