import { createSiteGrid, listPinPlacements } from '../map/pinPlacements';

const SITE = { lat: 46.7, lon: 7.8 };
const siteGrid = createSiteGrid([SITE]);

describe('listPinPlacements', () => {
  it('keeps the position of a station far from any site', () => {
    const position = { lat: 46.7, lon: 7.9 };

    expect(listPinPlacements(position, 6, siteGrid)).toEqual([{ position, minZoom: 6, maxZoom: 18 }]);
  });

  it('moves a pin away from a site only at the zooms where they would overlap', () => {
    expect(listPinPlacements({ lat: 46.7, lon: 7.79 }, 6, siteGrid)).toMatchObject([
      { minZoom: 6, maxZoom: 9, position: { lon: 7.79 } },
      { minZoom: 9, maxZoom: 10, position: { lon: expect.closeTo(7.764, 3) } },
      { minZoom: 10, maxZoom: 11, position: { lon: expect.closeTo(7.782, 3) } },
      { minZoom: 11, maxZoom: 18, position: { lon: 7.79 } },
    ]);
  });

  it('does not move a pin onto another site', () => {
    const twoSiteGrid = createSiteGrid([SITE, { lat: 46.7, lon: 7.764 }]);

    const [placement] = listPinPlacements({ lat: 46.7, lon: 7.79 }, 9, twoSiteGrid);

    expect(placement?.position).toEqual({ lat: expect.closeTo(46.724, 3), lon: expect.closeTo(7.801, 3) });
  });

  it('draws a station at the position of a site beside it up to the highest zoom', () => {
    expect(listPinPlacements(SITE, 17, siteGrid)).toMatchObject([
      { minZoom: 17, maxZoom: 18, position: { lon: expect.closeTo(7.80014, 5) } },
    ]);
  });
});
