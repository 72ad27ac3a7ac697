import type { ReactNode, Ref } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/layout';

import { Screen, type ScreenProps } from './Screen';
import { useContentPadding } from './useContentPadding';

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 56;

interface FormScreenProps extends ScreenProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

/** A screen that scrolls the focused field clear of the keyboard. */
export function FormScreen({ header, scrollRef, footer, children }: FormScreenProps) {
  const contentPadding = useContentPadding();
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={[contentPadding, { gap: spacing.lg }]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer}
    </Screen>
  );
}
