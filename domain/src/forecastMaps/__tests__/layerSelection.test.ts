import { listSelectedLayerIds, toggleEuropeOption, type EuropeOption } from '../layerSelection';

describe('toggleEuropeOption', () => {
  it.each<[EuropeOption[], EuropeOption, EuropeOption[]]>([
    [['precipitation'], 'clouds', ['precipitation', 'clouds']],
    [['precipitation', 'clouds'], 'precipitation', ['clouds']],
    [['clouds'], 'clouds', ['clouds']],
    [['precipitation', 'clouds', 'isobars'], 'thetaE', ['isobars', 'thetaE']],
    [['thetaE', 'temperature'], 'precipitation', ['precipitation']],
  ])('turns %j with %s into %j', (options, toggledOption, expectedOptions) => {
    expect(toggleEuropeOption(options, toggledOption)).toEqual(expectedOptions);
  });
});

describe('listSelectedLayerIds', () => {
  it.each<[EuropeOption[], string[]]>([
    [['temperature'], ['temperature']],
    [
      ['precipitation', 'clouds'],
      ['totalClouds', 'europePrecipitation'],
    ],
    [
      ['isobars', 'temperature', 'thetaE'],
      ['thetaE', 'isotherms', 'isobars'],
    ],
  ])('draws %j as %j', (europeOptions, expectedLayerIds) => {
    const regionalSelection = { regionalOption: 'radar', cloudLevel: 'all', windAltitude: '2000' } as const;

    expect(listSelectedLayerIds({ ...regionalSelection, region: 'europe', europeOptions })).toEqual(expectedLayerIds);
  });
});
