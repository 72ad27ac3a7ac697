import { createTestFlightLevel, createTestLimit } from '@tests/support/fixtures/createTestAirspace';

import {
  calculateCeilingAltitudeM,
  calculateFlightLevelAltitude,
  calculateFloorAltitudeM,
  STANDARD_QNH_HPA,
} from '../airspaceLimit';

function createReference(terrainHeightM: number | null) {
  return { terrainHeightM, qnhHpa: STANDARD_QNH_HPA };
}

describe('calculateFlightLevelAltitude', () => {
  it.each([
    [1013.25, 3048],
    [995, 2895],
    [1030, 3186.5],
  ])('converts FL100 at QNH %d to %d m', (qnhHpa, expectedM) => {
    expect(calculateFlightLevelAltitude({ flightLevel: 100, qnhHpa })).toBeCloseTo(expectedM, 0);
  });
});

describe('calculateFloorAltitudeM', () => {
  it.each([
    [800, 1100],
    [2000, 2300],
  ])('adds 300 m AGL to terrain at %d m', (terrainHeightM, expectedM) => {
    expect(calculateFloorAltitudeM(createTestLimit(300, 'm', 'AGL'), createReference(terrainHeightM))).toBe(expectedM);
  });

  it('uses FL75 for a floor published as both 2600 m and FL75', () => {
    expect(calculateFloorAltitudeM(createTestFlightLevel(75, 2600), createReference(400))).toBeCloseTo(2286);
  });

  it.each([
    [1000, 1700],
    [1600, 1900],
    [null, 1700],
  ])('uses the higher of 1700 m and 300 m AGL over terrain at %s m', (terrainHeightM, expectedM) => {
    const floor = createTestLimit(1700, 'm', 'AMSL', { alternative: createTestLimit(300, 'm', 'AGL') });

    expect(calculateFloorAltitudeM(floor, createReference(terrainHeightM))).toBe(expectedM);
  });
});

describe('calculateCeilingAltitudeM', () => {
  it('uses the higher of the metric and imperial values', () => {
    const ceiling = createTestLimit(1500, 'm', 'AMSL', { imperial: { value: 5000, unit: 'ft', datum: 'AMSL' } });

    expect(calculateCeilingAltitudeM(ceiling, createReference(500))).toBe(1524);
  });
});
