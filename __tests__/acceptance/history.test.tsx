import { screen } from '@testing-library/react-native';

import { buildAttempt } from '../support/history';
import { launchWithAttempts, openProgress } from '../support/progress';

it('acceptance check 11: attempts on three consecutive days show a streak of 3', async () => {
  await launchWithAttempts(
    ['2027-01-11', '2027-01-12', '2027-01-13'].map(localDate =>
      buildAttempt({ localDate }),
    ),
  );

  await openProgress();

  expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen();
});
