import { SITE_LIMITS } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import type { Resource } from '@/core/cache/Resource';
import { getEntityName } from '@/features/Editing/lists/getEntityName';
import { ListModal } from '@/features/Editing/lists/ListModal';
import { SearchableList } from '@/features/Editing/lists/SearchableList';

import { formatLandingOption, type LandingOption } from '../hooks/useLandingOptions';

interface LandingPickerProps {
  options: Resource<LandingOption[]>;
  linkedIds: string[];
  onToggle: (landingId: string) => void;
  onClose: () => void;
}

export function LandingPicker({ options, linkedIds, onToggle, onClose }: LandingPickerProps) {
  const { t } = useTranslation('siteEditor');
  const { maxLandingCount } = SITE_LIMITS;
  return (
    <ListModal
      title={t('fields.landingSiteIds')}
      subtitle={t('landings.selection', { selectedCount: linkedIds.length, max: maxLandingCount })}
      onClose={onClose}
    >
      <SearchableList
        resource={options}
        errorTitle={t('landings.loadFailed')}
        emptyState={{ icon: 'flag', ...t('landings.empty', { returnObjects: true }) }}
        searchPlaceholder={t('landings.search')}
        getSearchText={getEntityName}
        renderRow={(landing) => (
          <ChoiceRow
            role="checkbox"
            title={landing.name}
            subtitle={formatLandingOption(landing)}
            isChecked={linkedIds.includes(landing.id)}
            isDisabled={linkedIds.length >= maxLandingCount && !linkedIds.includes(landing.id)}
            onPress={() => onToggle(landing.id)}
          />
        )}
      />
    </ListModal>
  );
}
