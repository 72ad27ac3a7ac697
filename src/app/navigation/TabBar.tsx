import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { shadow, size, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

const ICON_SIZE = 24;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const options = descriptors[route.key]?.options;
        const isSelected = routeIndex === state.index;

        function selectTab() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Touchable key={route.key} role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: isSelected ? colors.onPrimary : colors.textSecondary,
                size: ICON_SIZE,
              })}
            </View>
            <AppText
              variant="axisLabel"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {options?.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadow.tabBar,
  },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    width: 64,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primary },
}));
