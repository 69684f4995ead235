import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { NoticeHost } from '@/components/NoticeHost';
import { createI18n } from '@/i18n/createI18n';
import { matchLanguage } from '@/i18n/languages';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ServicesContext } from '@/store/ServicesContext';
import { StoreProviders } from '@/store/StoreProviders';
import type { Services } from '@/types/services';

type AppProps = { services: Services };

export const App = ({ services }: AppProps): ReactNode => {
  const [i18n] = useState(() =>
    createI18n(matchLanguage(services.deviceLocale.getLanguageTag())),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary>
              <StoreProviders>
                <AppNavigator />
                <NoticeHost />
              </StoreProviders>
            </ErrorBoundary>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
