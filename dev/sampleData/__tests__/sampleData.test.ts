import { COUNTRY_BOUNDS, isInsideBounds } from '@favonio/domain';

import clubs from '../clubs.json';
import notices from '../notices.json';
import sites from '../sites.json';

describe('sample data', () => {
  it('has at least 80 distinct sites inside the country', () => {
    const siteIds = sites.filter((site) => isInsideBounds(site, COUNTRY_BOUNDS)).map(({ id }) => id);

    expect(new Set(siteIds).size).toBeGreaterThanOrEqual(80);
  });

  it.each<[string, string[], { id: string }[]]>([
    ['clubs', sites.map(({ clubId }) => clubId), clubs],
    ['landings', sites.flatMap(({ landingSiteIds }) => landingSiteIds), sites.filter(({ type }) => type === 'landing')],
    ['sites', notices.map(({ siteId }) => siteId), sites],
  ])('refers only to %s that exist', (_description, referencedIds, entities) => {
    expect(entities.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  });
});
