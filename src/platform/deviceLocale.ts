import { I18nManager, Platform, Settings } from 'react-native';

import type { DeviceLocale } from '@/types/services';

export const deviceLocale: DeviceLocale = {
  getLanguageTag: () =>
    (Platform.OS === 'ios'
      ? Settings.get('AppleLanguages')?.[0]
      : I18nManager.getConstants().localeIdentifier) ?? 'en',
};
