import { HAZARD_RADIUS_M, type GeodataCoverage } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { useLanguage } from '@/core/models/Language/Language';

import type { NearbyHazards } from '../../hooks/useNearbyHazards';
import { describeHazards } from './describeHazards';
import { HazardRow } from './HazardRow';
import { HazardSourceNotes } from './HazardSourceNotes';

interface NearbyHazardsSectionProps {
  hazards: NearbyHazards;
  coverage: GeodataCoverage;
}

export function NearbyHazardsSection({ hazards, coverage }: NearbyHazardsSectionProps) {
  const { t } = useTranslation('airspace');
  const language = useLanguage();
  return (
    <>
      <Divider />
      <SectionHeader title={t('hazards.title', { radiusM: HAZARD_RADIUS_M })} />
      {describeHazards(t, hazards, language).map((hazard) => (
        <HazardRow key={hazard.id} hazard={hazard} />
      ))}
      {coverage === 'outside' ? (
        <AppText color="textSecondary">{t('hazards.notCovered')}</AppText>
      ) : (
        <HazardSourceNotes hazards={hazards} />
      )}
    </>
  );
}
