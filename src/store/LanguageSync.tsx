import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { matchLanguage } from '@/i18n/languages';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

/** Keeps i18next on the language chosen in Settings, or else the device's. */
export const LanguageSync = (): null => {
  const { i18n } = useTranslation();
  const { deviceLocale } = useServices();
  const language =
    useSettings().settings.language ??
    matchLanguage(deviceLocale.getLanguageTag());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return null;
};
