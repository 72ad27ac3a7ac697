import type { SiteInput } from '@favonio/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { HintText } from '@/features/Editing/components/HintText';
import { FormSection } from '@/features/Editing/form/FormSection';
import { SiteSymbol } from '@/features/Sites/components/SiteSymbol';

import { formatLandingOption, useLandingOptions } from '../hooks/useLandingOptions';
import { LandingPicker } from './LandingPicker';

export function LandingsSection({ siteId }: { siteId: string }) {
  const { t } = useTranslation('siteEditor');
  const siteType = useWatch<SiteInput, 'type'>({ name: 'type' });
  const { field } = useController<SiteInput, 'landingSiteIds'>({ name: 'landingSiteIds' });
  const options = useLandingOptions(siteId);
  const [isPicking, setIsPicking] = useState(false);
  const linkedLandings = options.data?.filter(({ id }) => field.value.includes(id)) ?? [];
  // Omits links to retired landings, which the editor can neither see nor remove.
  const linkedIds = field.value.filter((linkedId) => linkedLandings.some(({ id }) => id === linkedId));

  function toggleLanding(landingId: string) {
    field.onChange(
      linkedIds.includes(landingId) ? linkedIds.filter((id) => id !== landingId) : [...linkedIds, landingId],
    );
  }

  if (siteType === 'landing') {
    return null;
  }
  return (
    <FormSection title={t('fields.landingSiteIds')} icon="corner-right-down">
      {linkedLandings.length === 0 ? (
        <HintText>{t('landings.hint')}</HintText>
      ) : (
        <DividedList>
          {linkedLandings.map((landing) => (
            <ListRow
              key={landing.id}
              title={landing.name}
              subtitle={formatLandingOption(landing)}
              leading={<SiteSymbol site={landing} />}
              trailing={
                <IconButton
                  icon="x"
                  color="textSecondary"
                  label={t('landings.unlink', { name: landing.name })}
                  onPress={() => toggleLanding(landing.id)}
                />
              }
            />
          ))}
        </DividedList>
      )}
      <Button label={t('landings.link')} icon="plus" variant="secondary" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <LandingPicker
          options={options}
          linkedIds={linkedIds}
          onToggle={toggleLanding}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSection>
  );
}
