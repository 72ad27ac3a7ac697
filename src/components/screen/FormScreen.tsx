import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/layout';

import { Screen, type ScreenProps } from './Screen';
import { useContentPadding } from './useContentPadding';

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 56;

/** A screen that scrolls the focused field clear of the keyboard. */
export function FormScreen({ header, children }: ScreenProps) {
  const contentPadding = useContentPadding();
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={[contentPadding, { gap: spacing.lg }]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
