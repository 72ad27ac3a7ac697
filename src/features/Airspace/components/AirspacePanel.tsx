import type { GeodataCoverage } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AsyncPanel } from '@/components/states/AsyncPanel';
import type { Resource } from '@/core/cache/Resource';
import type { PointAirspace } from '@/core/models/Airspace/Airspace';

import { AirspaceColumnSection } from './column/AirspaceColumnSection';
import { AirspaceColumnSkeleton } from './column/AirspaceColumnSkeleton';
import { DataQualityNotices } from './DataQualityNotices';
import { LowestFloorCallout } from './LowestFloorCallout';

interface AirspacePanelProps {
  airspace: Resource<PointAirspace>;
  coverage: GeodataCoverage;
}

export function AirspacePanel({ airspace, coverage }: AirspacePanelProps) {
  const { t } = useTranslation('airspace');
  return (
    <AsyncPanel resource={airspace} errorTitle={t('errorTitle')} skeleton={<AirspaceColumnSkeleton />}>
      {(pointAirspace) => (
        <>
          <DataQualityNotices
            outdatedMessageKey="quality.outdatedAirspace"
            retrievedAtMs={pointAirspace.manifest.retrievedAtMs}
            skippedCount={pointAirspace.manifest.skippedCount}
          />
          {coverage !== 'outside' && <LowestFloorCallout pointAirspace={pointAirspace} />}
          {pointAirspace.volumes.length > 0 && <AirspaceColumnSection pointAirspace={pointAirspace} />}
        </>
      )}
    </AsyncPanel>
  );
}
