import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';

import type { LocationChooser } from '../hooks/useLocationChooser';

export function LocationShortcuts({ chooser }: { chooser: LocationChooser }) {
  const { t } = useTranslation('outlook');
  return (
    <Card isList>
      <DividedList>
        <ListRow icon="navigation" title={t('search.usePosition')} onPress={chooser.chooseCurrentPosition} />
        <ListRow icon="map" title={t('search.pickOnMap')} onPress={chooser.openPicker} />
      </DividedList>
    </Card>
  );
}
