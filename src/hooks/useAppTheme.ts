import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { ThemePreferenceContext } from '@/store/SettingsContext';
import { DARK_THEME, LIGHT_THEME, type AppTheme } from '@/theme/theme';

export const useAppTheme = (): AppTheme => {
  const preference = useContext(ThemePreferenceContext);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
};
