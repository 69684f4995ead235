import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAttempt,
  buildAttempts,
  buildOutcome,
} from '../../support/history';
import { queryRow } from '../../support/library';
import { openScale, playOpenSong } from '../../support/practice';
import {
  getChart,
  launchWithAttempts,
  openProgress,
  touchChart,
} from '../../support/progress';
import { advanceTime, emitAppState, press } from '../../support/renderApp';

const HOUR_MS = 3_600_000;
const MISSED_CHANGE = [buildOutcome(64, 62, false)];

const showProgress = async (attempts, noteOutcomes) => {
  await launchWithAttempts(attempts, noteOutcomes);
  await openProgress();
};

it('leads from the empty state to the libraries', async () => {
  await showProgress([]);

  await press('Choose a song');

  expect(queryRow('Major scales')).toBeOnTheScreen();
});

it('shows a change missed in Practice without a restart', async () => {
  await showProgress([]);
  await press('Choose a song');
  await openScale('D major');
  await playOpenSong({ D4: '1' });
  await press('Close');
  await press('Back');

  await openProgress();

  expect(
    screen.getByLabelText(/^E4 .* to D4 .*: 0% correct$/),
  ).toBeOnTheScreen();
});

describe('the streak of a player who last played yesterday', () => {
  beforeEach(() => showProgress([buildAttempt({ localDate: '2027-01-12' })]));

  it('still stands today', () => {
    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  });

  it('resets at midnight', async () => {
    await advanceTime(12 * HOUR_MS);

    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });

  it('resets when the app returns on a later day', async () => {
    jest.setSystemTime(new Date(2027, 0, 15, 9));

    await emitAppState('active');

    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });
});

describe('the trend chart', () => {
  beforeEach(() =>
    showProgress([
      buildAttempt({ localDate: '2027-01-07', scorePct: 40 }),
      ...buildAttempts(3),
    ]),
  );

  it.each([
    ['Day', 'Accuracy', '80%, Today'],
    ['Day', 'Minutes', '1 min, Today'],
    ['Week', 'Attempts', '3 attempts, This week'],
    ['Month', 'Accuracy', '70%, January 2027'],
  ])('shows the latest %s of %s', async (period, metric, text) => {
    await press(period, 'radio');
    await press(metric, 'radio');

    expect(getChart()).toHaveAccessibilityValue({ text });
  });

  it('shows the day that is touched', async () => {
    await touchChart(0);

    expect(getChart()).toHaveAccessibilityValue({ text: '40%, Jan 7' });
  });

  it('steps to a day without practice by accessibility action', async () => {
    await act(async () =>
      fireEvent(getChart(), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );

    expect(getChart()).toHaveAccessibilityValue({
      text: 'No practice, Yesterday',
    });
  });

  it('has a text summary', () => {
    expect(getChart()).toHaveAccessibleName(
      'Accuracy chart, Jan 7 – Today. Overall: 70%.',
    );
  });
});

it('says so when the period has no practice', async () => {
  await showProgress([buildAttempt({ localDate: '2026-12-01' })]);

  expect(screen.getByText(/^No practice in the last 7 days/)).toBeOnTheScreen();
});

it('retries a failed read of the activity', async () => {
  const { storage } = await launchWithAttempts([buildAttempt()]);
  storage.failsReads = true;
  await openProgress();
  storage.failsReads = false;

  await press('Try again');

  expect(getChart()).toBeOnTheScreen();
});

describe('the weakest changes', () => {
  it('name the notes and their valves', async () => {
    await showProgress([buildAttempt()], MISSED_CHANGE);

    expect(
      screen.getByLabelText('E4 (1 and 2) to D4 (1 and 3): 0% correct'),
    ).toBeOnTheScreen();
  });

  it('open a drill for a free player of the free scales', async () => {
    await showProgress([buildAttempt()], MISSED_CHANGE);

    await press('Drill these changes');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('open the Paywall when only locked songs were played', async () => {
    await showProgress([buildAttempt({ songId: 'own' })], MISSED_CHANGE);

    await press('Drill these changes');

    expect(screen.getByText('Every scale, every key')).toBeOnTheScreen();
  });

  it('offer no drill when nothing was missed', async () => {
    await showProgress([buildAttempt()], [buildOutcome(64, 62, true)]);

    expect(screen.getByText('No weak changes')).toBeOnTheScreen();
  });
});

it.each([
  'First notes, earned: Today. Finish any song.',
  '100 attempts, locked. Finish 100 attempts. 2 of 100.',
])('shows the badge "%s"', async label => {
  await showProgress(buildAttempts(2));

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});
