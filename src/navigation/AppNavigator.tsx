import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppTheme } from '@/hooks/useAppTheme';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { CalibrationScreen } from '@/screens/Calibration/CalibrationScreen';
import { FingeringChartScreen } from '@/screens/FingeringChart/FingeringChartScreen';
import { LegalScreen } from '@/screens/Legal/LegalScreen';
import { LicensesScreen } from '@/screens/Licenses/LicensesScreen';
import { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
import { DrillScreen } from '@/screens/Practice/DrillScreen';
import { PracticeScreen } from '@/screens/Practice/PracticeScreen';
import { SongEditorScreen } from '@/screens/SongEditor/SongEditorScreen';
import { SongStatsScreen } from '@/screens/SongStats/SongStatsScreen';
import { TranscribeScreen } from '@/screens/Transcribe/TranscribeScreen';
import type { RootStackParams } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export const AppNavigator = (): ReactNode => {
  const { colors, isDark } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* The iOS back swipe would compete with swipes on the staff. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen name="SongEditor" component={SongEditorScreen} />
          <Stack.Screen name="Transcribe" component={TranscribeScreen} />
        </Stack.Group>
        {/* From iOS 26 a drag anywhere goes back, including one along the chart. */}
        <Stack.Screen
          name="SongStats"
          component={SongStatsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="FingeringChart" component={FingeringChartScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
