import type { Position, SiteInput } from '@favonio/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Metric } from '@/components/Metric';
import { useTerrainHeight } from '@/core/models/Terrain/Terrain';
import { HintText } from '@/features/Editing/components/HintText';
import { USER_EDIT_OPTIONS } from '@/features/Editing/form/userEditOptions';
import { formatNumber } from '@/utils/formatNumbers';

/** Offers the terrain model's height. It never replaces an altitude by itself, because the model is coarse. */
export function TerrainSuggestion({ position }: { position: Position }) {
  const { t } = useTranslation('siteEditor');
  const { control, setValue } = useFormContext<SiteInput>();
  const altitudeM = useWatch({ control, name: 'altitudeM' });
  const terrain = useTerrainHeight(position);
  const terrainHeightM = terrain.data ?? null;

  if (terrainHeightM === null && terrain.status !== 'loading') {
    return <HintText>{t('terrain.unavailable')}</HintText>;
  }

  const applyButton = terrainHeightM !== null && (
    <Button
      label={t('terrain.apply')}
      variant="secondary"
      isDisabled={terrainHeightM === altitudeM}
      onPress={() => setValue('altitudeM', terrainHeightM, USER_EDIT_OPTIONS)}
    />
  );
  return (
    <Callout tone="neutral" action={applyButton}>
      <HintText>{t('terrain.label')}</HintText>
      <Metric value={formatNumber(terrainHeightM)} unit="m" />
    </Callout>
  );
}
