import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../../support/renderApp';

it('explains open notes on its second step', async () => {
  await renderApp();

  await press('Next');

  expect(screen.getByText('0 means open')).toBeOnTheScreen();
});

it('closes after its last step', async () => {
  await renderApp();
  await press('Next');
  await press('Next');

  await press('Got it');

  expect(screen.queryByText(/Quick start/)).toBeNull();
});

it('stays closed after it is skipped and the app restarts', async () => {
  const services = await renderApp();
  await press('Skip');

  await restartApp(services);

  expect(screen.queryByText(/Quick start/)).toBeNull();
});
