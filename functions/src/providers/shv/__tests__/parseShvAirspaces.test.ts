import { airspaceSchema } from '@favonio/domain';
import fc from 'fast-check';

import { createShvFeature } from '@tests/support/fixtures/createShvFeature';

import { parseShvAirspaces } from '../parseShvAirspaces';

function parseFeature(properties: Record<string, unknown>) {
  return parseShvAirspaces({ features: [createShvFeature(properties)] })[0];
}

describe('parseShvAirspaces', () => {
  it.each([
    ['keeps the id and trims the name', { Name: 'HAUSEN ' }, { id: 'zone-1', name: 'HAUSEN' }],
    ['keeps an airfield zone without a class', { ASType: 'Airfield', ASClass: undefined }, { icaoClass: null }],
    ['keeps an unknown ASType', { ASType: 'UAS' }, { type: 'UAS' }],
    ['gives a feature without an ID its index', { ID: undefined }, { id: 'feature-0' }],
    ['reads the HX and DABS flags', { HX: true, DABS: true }, { activations: ['hx', 'dabs'] }],
    ['reads military hours from the name', { Name: 'CTA Alps MIL ON' }, { activations: ['militaryHours'] }],
    ['normalises line ends', { AdditionalInfos: 'Tape\r\nATIS\r\n' }, { remarks: 'Tape\nATIS' }],
    [
      'treats an unreadable date as an open end',
      { Validity: [{ ValidFrom: '2026-01-15', ValidTo: 'soon' }] },
      { validityPeriods: [{ validFrom: '2026-01-15', validTo: null }] },
    ],
  ])('%s', (_title, properties, expected) => {
    expect(parseFeature(properties)).toMatchObject(expected);
  });

  it('keeps the value, unit and datum of Alt and Alt2 in both unit systems', () => {
    const Lower = {
      Metric: { Alt: { Type: 'm QNH', Altitude: 1700 }, Alt2: { Type: 'm AGL', Altitude: 300 } },
      Imperial: { Alt: { Type: 'ft QNH', Altitude: 5500 }, Alt2: { Type: 'ft AGL', Altitude: 1000 } },
    };

    expect(parseFeature({ Lower })?.floor).toEqual({
      metric: { value: 1700, unit: 'm', datum: 'AMSL' },
      imperial: { value: 5500, unit: 'ft', datum: 'AMSL' },
      alternative: {
        metric: { value: 300, unit: 'm', datum: 'AGL' },
        imperial: { value: 1000, unit: 'ft', datum: 'AGL' },
      },
    });
  });

  it.each([
    ['an unknown altitude type', createShvFeature({ Lower: { Metric: { Alt: { Type: 'km', Altitude: 1 } } } })],
    ['an empty ring', { ...createShvFeature(), geometry: { type: 'Polygon', coordinates: [[]] } }],
    ['no content', null],
  ])('reports a feature with %s and keeps the others', (_title, invalidFeature) => {
    const onInvalidFeature = jest.fn();

    expect(parseShvAirspaces({ features: [invalidFeature, createShvFeature()] }, onInvalidFeature)).toHaveLength(1);
    expect(onInvalidFeature.mock.calls).toEqual([[expect.stringContaining('features[0]')]]);
  });

  it('throws for a body without a features array', () => {
    expect(() => parseShvAirspaces({ error: 'Maintenance' })).toThrow('must have a features array');
  });

  it('returns only valid airspaces for any value of any property', () => {
    const propertyNames = [...Object.keys(createShvFeature().properties), 'HX', 'Validity', 'Frequency'];
    fc.assert(
      fc.property(fc.constantFrom(...propertyNames), fc.jsonValue(), (propertyName, value) => {
        const airspaces = parseShvAirspaces({ features: [createShvFeature({ [propertyName]: value }), value] });

        expect(airspaceSchema.array().safeParse(airspaces).error).toBeUndefined();
      }),
    );
  });
});
