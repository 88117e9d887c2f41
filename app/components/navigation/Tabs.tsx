import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TabParams} from '../../types/navigation';
import {AccountsScreen} from '../screens/accounts/AccountsScreen';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {FeedScreen} from '../screens/feed/FeedScreen';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useLayout} from '../ui';
import {tabLayout} from './screenLayouts';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      backBehavior="history"
      screenLayout={tabLayout}
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        title: t(`common.tabs.${route.name}`),
      })}>
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Accounts" component={AccountsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
