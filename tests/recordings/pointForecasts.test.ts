import { readFileSync } from 'node:fs';

import { calculateConvection, calculateOutlookDay, findFreezingLevel } from '@favonio/domain';

import { createOpenMeteoPointProvider } from '@functions/providers/openMeteoPoints/createOpenMeteoPointProvider';
import { parseLocations } from '@functions/providers/openMeteoPoints/parseLocations';
import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';

import { getRecordingPath } from './getRecordingPath';

const POSITION = { lat: 46.7, lon: 7.8 };

function readResponse(name: string) {
  return JSON.parse(readFileSync(getRecordingPath(`forecasts/open-meteo/api/${name}.json`), 'utf8'));
}

/** Answers every forecast request with `body`. */
function createProvider(body: unknown) {
  const metadata = readResponse('meta_dwd_icon_eu_native');
  const context = createTestProviderContext(async (url) => Response.json(url.endsWith('meta.json') ? metadata : body));
  return createOpenMeteoPointProvider(context);
}

describe('Open-Meteo point forecasts', () => {
  it('computes the relative sunshine of Chamonix', async () => {
    const { days } = await createProvider(readResponse('daily_chamonix')).fetchDailyForecast(POSITION);

    expect(days.map((day) => calculateOutlookDay(day).sunshinePct)).toEqual([13, 9, 95, 20, 0, 0, 77]);
  });

  it('reads the run time', async () => {
    const { run } = await createProvider(readResponse('icon_eu_native_wallberg')).fetchProfile(POSITION);

    expect(run.runTime).toBe(Date.parse('2026-11-21T06:00:00Z'));
  });

  it('reads the pressure surfaces of four locations', async () => {
    const provider = createProvider(readResponse('icon_eu_native_4_places'));

    const { series } = await provider.fetchPressureForecast([POSITION, POSITION, POSITION, POSITION]);

    expect(series.map((hours) => hours.filter((hour) => hour.hpa850 && hour.hpa700).length)).toEqual([96, 96, 96, 96]);
  });

  it('reads the sea-level pressure from a response with all variables', async () => {
    const { series } = await createProvider(readResponse('all_variables_enschede')).fetchPressureForecast([POSITION]);

    expect(series[0]?.[0]?.seaLevelPressureHpa).toBe(1031.5);
  });

  it("has no values for the 17 hours beyond the model's range", async () => {
    const { soundings } = await createProvider(readResponse('icon_d2_native_wallberg')).fetchProfile(POSITION);

    expect(soundings.filter(({ levels }) => levels.every((level) => level.temperatureC === null))).toHaveLength(17);
  });

  it("finds a variable under its model's suffix", () => {
    const [location] = parseLocations(readResponse('two_models_pressure_levels_enschede'));

    expect(location?.hourly[0]?.getValue('wind_speed_850hPa_icon_seamless')).toEqual(expect.any(Number));
  });

  describe('at Piancavallo on 23 July 2026 at 14:00', () => {
    const fetchProfile = () => createProvider(readResponse('icon_d2_piancavallo_wrapped').data).fetchProfile(POSITION);

    it('finds the cloud base 125 m above the ground for each kelvin of spread', async () => {
      const { soundings } = await fetchProfile();

      expect(soundings.map(calculateConvection)[14]?.cumulus?.baseM).toBe(2250);
    });

    it("finds the freezing level within 50 m of the model's own value of 3350 m", async () => {
      const { soundings } = await fetchProfile();

      expect(soundings.map(findFreezingLevel)[14]).toEqual({ type: 'aloft', altitudeM: expect.closeTo(3350, -2) });
    });
  });
});
