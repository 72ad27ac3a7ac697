import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useWindLimits } from '@/core/models/WindLimits/WindLimits';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

export function WindLimitsRow() {
  const { t } = useTranslation('preferences');
  const navigation = useAppNavigation();
  const { presetName, isCustom } = useWindLimits();
  return (
    <ListRow
      icon="sliders"
      title={t('windLimits.title')}
      detail={t(`windLimits.presets.${isCustom ? 'custom' : presetName}`)}
      onPress={() => navigation.navigate('WindLimits')}
    />
  );
}
