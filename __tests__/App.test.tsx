import { screen } from '@testing-library/react-native';

import { createFakeServices } from './support/createFakeServices';
import { press, renderApp } from './support/renderApp';

it('opens on the Library tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

it('recovers from a failed launch read through the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeServices();
  services.storage.failsReads = true;
  await renderApp({ services });

  services.storage.failsReads = false;
  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});
