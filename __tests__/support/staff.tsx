import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { DEFAULT_SETTINGS, writeSettings } from '@/services/settingsRepository';
import { createRecordStore } from '@/services/storage/recordStore';
import { SaveFailureProvider } from '@/store/SaveFailureContext';
import { ServicesContext } from '@/store/ServicesContext';
import { SettingsProvider } from '@/store/SettingsContext';
import { StorageProvider } from '@/store/StorageContext';

import { createFakeServices } from './createFakeServices';
import { advanceTime, PORTRAIT, resizeWindow } from './renderApp';

/** Renders `element` with the providers that the staff needs. */
export const renderWithSettings = async (element, settings = {}) => {
  const services = createFakeServices();
  const i18n = createI18n('en');
  await createRecordStore(services.storage).runTransaction(transaction =>
    writeSettings(transaction, { ...DEFAULT_SETTINGS, ...settings }),
  );
  await resizeWindow(PORTRAIT);
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <StorageProvider>
          <SaveFailureProvider>
            <SettingsProvider>{children}</SettingsProvider>
          </SaveFailureProvider>
        </StorageProvider>
      </I18nextProvider>
    </ServicesContext>
  );
  render(element, { wrapper });
  await advanceTime();
};
