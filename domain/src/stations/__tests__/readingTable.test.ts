import fc from 'fast-check';

import { createTestReading } from '@tests/support/fixtures/createTestStation';

import { PRESSURE_REDUCTIONS } from '../reading';
import { decodeReading, decodeReadingHistory, encodeReadingTable, readingTableSchema } from '../readingTable';

const valueArbitrary = fc.option(fc.nat(3600).map((tenths) => tenths / 10));
const readingArbitrary = fc.record({
  stationId: fc.constant('meteoswiss-INT'),
  time: fc.nat().map((seconds) => seconds * 1000),
  windKmh: valueArbitrary,
  gustKmh: valueArbitrary,
  dirDeg: fc.option(fc.nat(360)),
  tempC: valueArbitrary,
  humidityPct: valueArbitrary,
  pressureHpa: valueArbitrary,
  pressureReduction: fc.option(fc.constantFrom(...PRESSURE_REDUCTIONS)),
  qnhHpa: valueArbitrary,
});

describe('ReadingTable', () => {
  it('preserves every reading through JSON', () => {
    fc.assert(
      fc.property(fc.array(readingArbitrary), (readings) => {
        const table = readingTableSchema.parse(JSON.parse(JSON.stringify(encodeReadingTable(readings))));

        expect(decodeReadingHistory(table, 'meteoswiss-INT')).toEqual(readings);
      }),
    );
  });

  it('keeps the row index after a station without a reading', () => {
    const table = encodeReadingTable([null, createTestReading({ windKmh: 31 })]);

    expect(decodeReading(table, 1, 'meteoswiss-INT')?.windKmh).toBe(31);
  });
});
