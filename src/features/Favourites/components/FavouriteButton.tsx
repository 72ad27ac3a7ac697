import type { FavouriteTarget } from '@favonio/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { IconButton, type IconButtonVariant } from '@/components/IconButton';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useFavourite } from '@/core/models/Favourite/Favourite';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useThemeColors } from '@/hooks/useThemeColors';

import { useFavouriteActions } from '../hooks/useFavouriteActions';

const STAR_PATH = 'M12 2l3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2L5.8 21 7 14.2 2 9.3l6.9-1z';

interface FavouriteButtonProps extends FavouriteTarget {
  variant?: IconButtonVariant;
}

/** The Feather font has outlines only. */
function FilledStar() {
  const colors = useThemeColors();
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24" aria-hidden>
      <Path d={STAR_PATH} fill={colors.warning} stroke={colors.warningText} strokeWidth={1.6} strokeLinejoin="round" />
    </Svg>
  );
}

/** The star of a site or station. It offers sign-in to a guest. */
export function FavouriteButton({ variant, ...target }: FavouriteButtonProps) {
  const { t } = useTranslation(['favourites', 'signIn']);
  const navigation = useAppNavigation();
  const memberId = useSessionMemberId();
  const favourite = useFavourite(target);
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const [isSignInOffered, setIsSignInOffered] = useState(false);

  function toggleFavourite() {
    if (memberId === null) {
      setIsSignInOffered(true);
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    if (favourite) {
      removeFavourite(favourite);
    } else {
      addFavourite(memberId, target);
    }
  }

  function openSignIn() {
    setIsSignInOffered(false);
    navigation.navigate('SignIn');
  }

  return (
    <>
      <IconButton
        icon={favourite ? <FilledStar /> : 'star'}
        label={t(favourite ? 'remove' : 'add')}
        variant={variant}
        onPress={toggleFavourite}
      />
      {isSignInOffered && (
        <ConfirmDialog
          title={t('guest.title')}
          message={t('guest.message')}
          confirmLabel={t('signIn:title')}
          cancelLabel={t('signIn:notNow')}
          onConfirm={openSignIn}
          onCancel={() => setIsSignInOffered(false)}
        />
      )}
    </>
  );
}
