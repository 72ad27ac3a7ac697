import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

interface IconDiscProps {
  children: ReactNode;
  diameter?: number;
  background?: ColorToken;
}

export function IconDisc({ children, diameter = 40, background = 'surfaceMuted' }: IconDiscProps) {
  const colors = useThemeColors();
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
