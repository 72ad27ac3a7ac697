import { getZurichDate, getZurichTimeMs, HOUR_MS } from '@favonio/domain';

import { calculateAlpineState, interpolateAlpineKeyframe } from './calculateAlpineState';
import { calculateSynopticState } from './calculateSynopticState';
import { createSampleColumn } from './createSampleColumn';
import type { SampleWeather } from './SampleWeather';

const WARMEST_HOUR = 14.5;

function createTimeStep(hour: number) {
  return {
    hour,
    keyframe: interpolateAlpineKeyframe(hour),
    heatingFraction: 0.5 + 0.5 * Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24),
  };
}

/**
 * Day 0, the Zurich day of `startTimeMs`, is a good flying day. South Föhn builds on day 1 and a cold front passes on
 * day 2. Showers, Bise and a weaker front follow. sampleData/weatherScenario.json holds the sequence.
 */
export function createSampleWeather(startTimeMs: number): SampleWeather {
  const firstMidnightMs = getZurichTimeMs(getZurichDate(startTimeMs));
  let timeStep = createTimeStep(0);

  return {
    getColumn(position, timeMs) {
      const hour = (timeMs - firstMidnightMs) / HOUR_MS;
      // A grid requests thousands of positions for one instant.
      if (hour !== timeStep.hour) {
        timeStep = createTimeStep(hour);
      }
      return createSampleColumn({
        position,
        hour,
        heatingFraction: timeStep.heatingFraction,
        synoptic: calculateSynopticState(position, hour),
        alpine: calculateAlpineState(position, timeStep.keyframe),
      });
    },
  };
}
