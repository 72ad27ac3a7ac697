import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { Icon } from '../Icon';
import { IconButton, type IconButtonVariant } from '../IconButton';

export function BackButton({ variant }: { variant?: IconButtonVariant }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={<Icon name="chevron-left" size={26} />}
      label={t('actions.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
