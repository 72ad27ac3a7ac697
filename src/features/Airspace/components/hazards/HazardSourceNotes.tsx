import { min } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { LoadingState } from '@/components/states/LoadingState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { useFormatters } from '@/hooks/useFormatters';

import type { NearbyHazards } from '../../hooks/useNearbyHazards';
import { DataQualityNotices } from '../DataQualityNotices';
import { UncheckedSourceNotice } from './UncheckedSourceNotice';

/** Says which sources were checked and found nothing, and which were not checked. */
export function HazardSourceNotes({ hazards }: { hazards: NearbyHazards }) {
  const { t } = useTranslation('airspace');
  const { formatTime } = useFormatters();
  const { obstacles, wildlifeZones, federalAreas, uncheckedSources, obstacleManifest, wildlifeManifest } = hazards;
  const hasNoObstacles = obstacles.length === 0 && uncheckedSources.every(({ id }) => id !== 'obstacles');
  const hasNoProtectedAreas =
    wildlifeZones.length + federalAreas.length === 0 && uncheckedSources.every(({ id }) => id === 'obstacles');
  const oldestRetrievalMs = min([obstacleManifest, wildlifeManifest], (manifest) => manifest?.retrievedAtMs);
  const formatDataDate = ({ retrievedAtMs }: { retrievedAtMs: number }) => formatTime(retrievedAtMs, 'date');
  const sentences = [
    hasNoProtectedAreas &&
      wildlifeManifest &&
      t('hazards.noProtectedAreas', { date: formatDataDate(wildlifeManifest) }),
    hasNoObstacles && obstacleManifest && t('hazards.noObstacles', { date: formatDataDate(obstacleManifest) }),
    t('hazards.lowCables'),
  ];

  return (
    <>
      {uncheckedSources.some(({ state }) => state.status === 'loading') && (
        <LoadingState>
          <SkeletonRows rowCount={1} />
        </LoadingState>
      )}
      {uncheckedSources.map((source) => (
        <UncheckedSourceNotice key={source.id} source={source} />
      ))}
      {oldestRetrievalMs !== undefined && (
        <DataQualityNotices
          outdatedMessageKey="quality.outdatedHazards"
          retrievedAtMs={oldestRetrievalMs}
          skippedCount={wildlifeManifest?.skippedCount ?? 0}
        />
      )}
      <AppText variant="bodySmall" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </>
  );
}
