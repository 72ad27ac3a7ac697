import { assessCurrentWind, type Assessment, type Reading, type Site } from '@favonio/domain';

import { useAssessmentInputs } from '@/core/models/Assessment/Assessment';
import { usePairMeasurement } from '@/core/models/Station/Station';
import { useStationPairs } from '@/core/models/StationPair/StationPair';
import { useNowMs } from '@/hooks/useNowMs';

export function useCurrentAssessment(site: Site, reading: Reading | null): Assessment {
  const nowMs = useNowMs();
  const { availableInputs } = useAssessmentInputs();
  const mainPair = useStationPairs().data?.find((pair) => pair.pairType === 'foehn');
  const measurement = usePairMeasurement(mainPair).data;
  // A measured difference is north minus south.
  const southMinusNorthHpa = measurement?.status === 'current' ? -measurement.differenceHpa : null;
  return assessCurrentWind(site, availableInputs, { reading, southMinusNorthHpa, nowMs });
}
