import {
  calculateCondensationLevel,
  calculateDewPoint,
  calculateMoistAdiabatTemperature,
  calculatePressureDifferenceAloft,
  calculateThetaE,
} from '..';

describe('calculateThetaE', () => {
  it('returns 318 K for 10 °C and 80 % at 850 hPa', () => {
    expect(calculateThetaE({ pressureHpa: 850, temperatureC: 10, relativeHumidityPct: 80 })).toBeCloseTo(318, 1);
  });

  it('returns NaN for a NaN humidity', () => {
    expect(calculateThetaE({ pressureHpa: 850, temperatureC: 10, relativeHumidityPct: NaN })).toBeNaN();
  });
});

describe('calculateDewPoint', () => {
  it.each([
    [50, 9.3],
    [100, 20],
    [104, 20],
    [0, -38],
  ])('at 20 °C and %d percent returns %d °C', (relativeHumidityPct, expectedC) => {
    expect(calculateDewPoint({ temperatureC: 20, relativeHumidityPct })).toBeCloseTo(expectedC, 1);
  });
});

describe('calculateCondensationLevel', () => {
  it('lifts an unsaturated parcel to saturation', () => {
    expect(calculateCondensationLevel({ pressureHpa: 850, temperatureC: 15, dewPointC: 4.66 })).toEqual({
      pressureHpa: expect.closeTo(727.3, 0),
      temperatureC: expect.closeTo(2.45, 1),
    });
  });

  it('returns the start if the dew point exceeds the temperature', () => {
    expect(calculateCondensationLevel({ pressureHpa: 850, temperatureC: 5, dewPointC: 6 }).pressureHpa).toBeCloseTo(
      850,
    );
  });
});

describe('calculateMoistAdiabatTemperature', () => {
  it.each([
    [700, 1.7],
    [850, 10],
  ])('from 10 °C at 850 hPa to %d hPa returns %d °C', (endPressureHpa, expectedC) => {
    const start = { pressureHpa: 850, temperatureC: 10 };

    expect(calculateMoistAdiabatTemperature(start, endPressureHpa)).toBeCloseTo(expectedC, 1);
  });
});

describe('calculatePressureDifferenceAloft', () => {
  it.each([
    [1510, 1.04],
    [1490, -1.04],
  ])('with 850 hPa at %d m in the south and 1500 m in the north returns %d hPa', (southHeightM, expectedHpa) => {
    const south = { geopotentialHeightM: southHeightM, temperatureC: 5 };
    const north = { geopotentialHeightM: 1500, temperatureC: 5 };

    expect(calculatePressureDifferenceAloft({ levelHpa: 850, south, north })).toBeCloseTo(expectedHpa);
  });
});
