import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/createThemedStyles';

export interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** Background, top inset and a fixed header. Use it directly around a FlashList, otherwise through ScrollScreen. */
export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
