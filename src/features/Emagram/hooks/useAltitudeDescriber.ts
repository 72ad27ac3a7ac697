import { getAirAtAltitude, type Sounding } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useWindFormatter } from '@/hooks/useWindFormatter';
import { formatNumber } from '@/utils/formatNumbers';

/** Puts the values at one altitude into two lines, for the readout and for screen readers. */
export function useAltitudeDescriber(sounding: Sounding): (altitudeM: number) => { air: string; motion: string } {
  const { t } = useTranslation('emagram');
  const formatWind = useWindFormatter();
  return (altitudeM) => {
    const { temperatureC, dewPointC, lapseRateKPer100M, wind } = getAirAtAltitude(sounding, altitudeM);
    return {
      air: t('readout.air', {
        altitude: altitudeM,
        temperature: formatNumber(temperatureC, 1),
        dewPoint: formatNumber(dewPointC, 1),
      }),
      motion: t('readout.motion', { wind: formatWind(wind), lapseRate: formatNumber(lapseRateKPer100M, 2) }),
    };
  };
}
