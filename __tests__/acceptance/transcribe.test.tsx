import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/renderApp';
import { openTranscribe } from '../support/transcribe';

it('acceptance check 9: a denied microphone shows an explanation and Open settings, and records nothing', async () => {
  const { microphone } = await openTranscribe('blocked');

  await advanceTime(5000);

  expect(
    screen.getByText(/needs the microphone to hear you play/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(microphone.startCount).toBe(0);
});
