import { findCoverage, type Position } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/overlays/Sheet';
import { useOpenWebPage } from '@/components/useOpenWebPage';
import { useAirspaceVolumes } from '@/core/models/Airspace/Airspace';
import { useTerrainHeight } from '@/core/models/Terrain/Terrain';
import { useToday } from '@/hooks/useToday';
import { formatPosition } from '@/utils/formatPosition';

import { useNearbyHazards } from '../hooks/useNearbyHazards';
import { AirspaceDetailsSection } from './AirspaceDetailsSection';
import { AirspacePanel } from './AirspacePanel';
import { GeodataFooter } from './GeodataFooter';
import { NearbyHazardsSection } from './hazards/NearbyHazardsSection';

const DABS_URL = 'https://www.skybriefing.com/o/dabs?today';

interface AirspaceSheetProps {
  position: Position;
  onClose: () => void;
}

/** The answer to a long press: the airspace above a point, and the obstacles and protected areas near it. */
export function AirspaceSheet({ position, onClose }: AirspaceSheetProps) {
  const { t } = useTranslation('airspace');
  const openWebPage = useOpenWebPage();
  const terrain = useTerrainHeight(position);
  const airspace = useAirspaceVolumes(position, terrain.data ?? null, useToday());
  const hazards = useNearbyHazards(position);
  const coverage = findCoverage(position);

  return (
    <Sheet
      title={t('title')}
      subtitle={formatPosition(position)}
      hasBackdrop={false}
      maxHeightFraction={0.7}
      onClose={onClose}
    >
      {coverage !== 'inside' && (
        <Callout tone={coverage === 'outside' ? 'error' : 'info'} icon="globe" message={t(`coverage.${coverage}`)} />
      )}
      <AirspacePanel airspace={airspace} coverage={coverage} />
      <NearbyHazardsSection hazards={hazards} coverage={coverage} />
      <AirspaceDetailsSection volumes={airspace.data?.volumes ?? []} />
      <Button label={t('openDabs')} trailingIcon="external-link" onPress={() => openWebPage(DABS_URL)} />
      <GeodataFooter airspace={airspace} hazardCredits={hazards.credits} />
    </Sheet>
  );
}
