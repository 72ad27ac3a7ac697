import { createReading } from '../createReading';

const IDENTITY = { stationId: 'slf-MAN1', time: 1000 };

describe('createReading', () => {
  it('keeps a speed of 0 and leaves an absent gust null', () => {
    expect(createReading({ ...IDENTITY, windKmh: 0 })).toMatchObject({ windKmh: 0, gustKmh: null });
  });

  it.each([
    ['windKmh', -999],
    ['gustKmh', 999],
    ['dirDeg', 990],
    ['tempC', NaN],
    ['pressureHpa', 835.8],
  ])('sets the implausible %s %d to null', (fieldName, value) => {
    expect(createReading({ ...IDENTITY, humidityPct: 50, [fieldName]: value })).toHaveProperty(fieldName, null);
  });

  it('has no reduction without a pressure', () => {
    expect(createReading({ ...IDENTITY, windKmh: 5, pressureReduction: 'qnh' })?.pressureReduction).toBeNull();
  });

  it('returns null without any value', () => {
    expect(createReading(IDENTITY)).toBeNull();
  });
});
