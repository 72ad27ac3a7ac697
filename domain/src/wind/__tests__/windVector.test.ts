import { convertVectorToWind, convertWindToVector, getDownwindDeg } from '../windVector';

describe('wind vectors', () => {
  it('converts eastward motion to a wind from 270°', () => {
    expect(convertVectorToWind({ eastwardKmh: 10, northwardKmh: 0 })).toEqual({ windKmh: 10, dirDeg: 270 });
  });

  it('converts a wind from 180° to northward motion', () => {
    expect(convertWindToVector({ windKmh: 10, dirDeg: 180 }).northwardKmh).toBe(10);
  });

  it('points the arrow of a wind from 270° east', () => {
    expect(getDownwindDeg(270)).toBe(90);
  });
});
