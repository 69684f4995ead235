import type { PropsWithChildren, ReactNode } from 'react';

import { EntitlementProvider } from './EntitlementContext';
import { HistoryProvider } from './HistoryContext';
import { LanguageSync } from './LanguageSync';
import { LibraryProvider } from './LibraryContext';
import { SaveFailureProvider } from './SaveFailureContext';
import { SettingsProvider } from './SettingsContext';
import { StorageProvider } from './StorageContext';
import { ToastProvider } from './ToastContext';

/** App-wide state. Each provider may use those that enclose it. */
export const StoreProviders = ({ children }: PropsWithChildren): ReactNode => (
  <StorageProvider>
    <ToastProvider>
      <SaveFailureProvider>
        <SettingsProvider>
          <LanguageSync />
          <EntitlementProvider>
            <HistoryProvider>
              <LibraryProvider>{children}</LibraryProvider>
            </HistoryProvider>
          </EntitlementProvider>
        </SettingsProvider>
      </SaveFailureProvider>
    </ToastProvider>
  </StorageProvider>
);
