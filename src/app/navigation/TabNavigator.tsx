import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import type { TabParamList } from '@/core/navigation/routes';
import { FavouritesScreen } from '@/features/Favourites/screens/FavouritesScreen';
import { ForecastsScreen } from '@/features/Forecasts/screens/ForecastsScreen';
import { LiveMapScreen } from '@/features/LiveMap/screens/LiveMapScreen';
import { ProfileScreen } from '@/features/Membership/screens/ProfileScreen';
import { OutlookScreen } from '@/features/Outlook/screens/OutlookScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon name={icon} size={size} fixedColor={color} /> };
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="LiveMap" component={LiveMapScreen} options={createTabOptions(t('tabs.map'), 'map')} />
      <Tab.Screen
        name="Forecasts"
        component={ForecastsScreen}
        options={createTabOptions(t('tabs.forecasts'), 'cloud-rain')}
      />
      <Tab.Screen name="Outlook" component={OutlookScreen} options={createTabOptions(t('tabs.outlook'), 'calendar')} />
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={createTabOptions(t('tabs.favourites'), 'star')}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={createTabOptions(t('tabs.profile'), 'user')} />
    </Tab.Navigator>
  );
}
