import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { SongGate } from '@/screens/Practice/SongGate';
import { ServicesContext } from '@/store/ServicesContext';
import { StoreProviders } from '@/store/StoreProviders';

import { createFakeServices } from '../../support/createFakeServices';
import { advanceTime } from '../../support/renderApp';

it('says that a deleted song is gone', async () => {
  render(
    <ServicesContext value={createFakeServices()}>
      <I18nextProvider i18n={createI18n('en')}>
        <StoreProviders>
          <NavigationContainer>
            <SongGate songId="deleted-song">{() => null}</SongGate>
          </NavigationContainer>
        </StoreProviders>
      </I18nextProvider>
    </ServicesContext>,
  );
  await advanceTime();
  await advanceTime();

  expect(screen.getByText('This song is gone')).toBeOnTheScreen();
});
