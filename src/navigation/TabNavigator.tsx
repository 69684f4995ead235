import type { ReactNode } from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { IncomingFileHandler } from '@/screens/LibraryList/IncomingFileHandler';
import { LibraryListScreen } from '@/screens/LibraryList/LibraryListScreen';
import { ProgressScreen } from '@/screens/Progress/ProgressScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SongListScreen } from '@/screens/SongList/SongListScreen';
import type { LibraryStackParams, TabParams } from '@/types/navigation';

import { AppTabBar } from './AppTabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const LibraryStack = createNativeStackNavigator<LibraryStackParams>();

const LibraryNavigator = (): ReactNode => (
  <LibraryStack.Navigator screenOptions={{ headerShown: false }}>
    <LibraryStack.Screen name="LibraryList" component={LibraryListScreen} />
    <LibraryStack.Screen name="SongList" component={SongListScreen} />
  </LibraryStack.Navigator>
);

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <AppTabBar {...props} />
);

export const TabNavigator = (): ReactNode => (
  <>
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Library" component={LibraryNavigator} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
    <IncomingFileHandler />
  </>
);
