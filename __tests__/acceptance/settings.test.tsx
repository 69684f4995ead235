import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/renderApp';

it('acceptance check 6: German note names show B as H while the interface stays English', async () => {
  await renderApp();
  await press('Settings', 'tab');

  await press('German', 'radio');
  await press('Library', 'tab');
  await press(/^Major scales/);
  await press(/^C major/);

  expect(screen.getAllByLabelText('H4, valves 2')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
