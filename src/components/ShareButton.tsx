import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';

import { IconButton, type IconButtonVariant } from './IconButton';
import { useToast } from './overlays/useToast';

interface ShareButtonProps {
  title: string;
  link: string;
  variant?: IconButtonVariant;
}

export function ShareButton({ title, link, variant }: ShareButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();

  function shareLink() {
    Share.share({ title, message: `${title}\n${link}` }).catch(() => {
      showToast({ icon: 'alert-circle', message: t('states.shareFailed') });
    });
  }

  return (
    <IconButton
      icon={Platform.OS === 'ios' ? 'share' : 'share-2'}
      label={t('actions.share')}
      variant={variant}
      onPress={shareLink}
    />
  );
}
