import { calculateFoehnHours, type PressureHour } from '../calculateFoehnHours';

const ZURICH: PressureHour = {
  time: 0,
  seaLevelPressureHpa: 1020.1,
  hpa850: { geopotentialHeightM: 1480, temperatureC: 8 },
  hpa700: { geopotentialHeightM: 3050, temperatureC: -3 },
};
const LUGANO: PressureHour = {
  time: 0,
  seaLevelPressureHpa: 1024.1,
  hpa850: { geopotentialHeightM: 1510, temperatureC: 2 },
  hpa700: { geopotentialHeightM: 3060, temperatureC: -5 },
};

describe('calculateFoehnHours', () => {
  it('subtracts north from south and rounds to 0.1 hPa', () => {
    expect(calculateFoehnHours({ south: [LUGANO], north: [ZURICH] })).toEqual([
      { time: 0, surface: 4, hpa850: 3.1, hpa700: 0.9 },
    ]);
  });

  it('returns null for a level that one side lacks', () => {
    const north = [{ ...ZURICH, seaLevelPressureHpa: null, hpa700: null }];

    expect(calculateFoehnHours({ south: [LUGANO], north })).toEqual([
      { time: 0, surface: null, hpa850: 3.1, hpa700: null },
    ]);
  });

  it('does not subtract values of different hours', () => {
    expect(calculateFoehnHours({ south: [LUGANO], north: [{ ...ZURICH, time: 3_600_000 }] })).toEqual([]);
  });
});
