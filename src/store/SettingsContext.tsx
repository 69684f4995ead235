import {
  createContext,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { readSettings, writeSettings } from '@/services/settingsRepository';
import type { Appearance, Settings } from '@/types/settings';

import { useRetryableSave } from './SaveFailureContext';
import { useStorage, useStoredState } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

type SettingsValue = {
  settings: Settings;
  /** Applies `changes` at once and stores them. */
  updateSettings: (changes: Partial<Settings>) => void;
};

const SettingsContext = createContext<SettingsValue | null>(null);

/** Separate from the settings, so that other changes re-render no themed component. */
export const ThemePreferenceContext = createContext<Appearance>('system');

export const SettingsProvider = ({
  children,
}: PropsWithChildren): ReactNode => {
  const { recordStore } = useStorage();
  const runSave = useRetryableSave();
  const [settings, setSettings] = useStoredState(readSettings);
  // Includes changes that are not rendered yet. A passive effect could run after
  // the next change and revert it.
  const latestSettings = useRef(settings);
  useLayoutEffect(() => {
    latestSettings.current = settings;
  }, [settings]);

  const updateSettings = useCallback(
    (changes: Partial<Settings>) => {
      latestSettings.current = latestSettings.current && {
        ...latestSettings.current,
        ...changes,
      };
      setSettings(latestSettings.current);
      runSave(
        () =>
          recordStore.runTransaction(
            transaction =>
              latestSettings.current &&
              writeSettings(transaction, latestSettings.current),
          ),
        'settings',
      );
    },
    [recordStore, runSave, setSettings],
  );

  const value = useMemo(
    () => settings && { settings, updateSettings },
    [settings, updateSettings],
  );

  if (!value) {
    return null;
  }
  return (
    <SettingsContext value={value}>
      <ThemePreferenceContext value={value.settings.appearance}>
        {children}
      </ThemePreferenceContext>
    </SettingsContext>
  );
};

export const useSettings = (): SettingsValue =>
  useRequiredContext(SettingsContext, 'SettingsProvider');
