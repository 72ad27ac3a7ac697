import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radius, shadow, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** False keeps a map behind the sheet visible and usable. */
  hasBackdrop?: boolean;
  /** The largest share of the window's height that the sheet takes. */
  maxHeightFraction?: number;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/** A bottom sheet that is open while it is mounted. Its content renders in a portal, outside the screen's contexts. */
export function Sheet({
  title,
  subtitle,
  hasBackdrop = true,
  maxHeightFraction = 0.88,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useAndroidBack(onClose);

  // Unmounting also dismisses the modal. Reporting that would close a sheet that was opened in the meantime.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={windowHeight * maxHeightFraction}
      backdropComponent={hasBackdrop ? Backdrop : undefined}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal={hasBackdrop}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + layout.sheetPadding }]}
        >
          <Row>
            <View style={styles.titles}>
              <AppText role="heading" variant="titleLarge">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="bodySmall" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="x" variant="muted" color="textPrimary" label={t('actions.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.sheet,
  },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: { width: 36, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: layout.sheetPadding },
  titles: { flex: 1 },
}));
