import { screen } from '@testing-library/react-native';

import { listBuiltInSongs } from '@/catalog/catalog';

import { buildAttempt, buildAttempts } from '../../support/history';
import { chooseAction, pressRow } from '../../support/library';
import {
  getChart,
  launchWithAttempts,
  touchChart,
} from '../../support/progress';
import { press } from '../../support/renderApp';

const showStats = async attempts => {
  await launchWithAttempts(attempts);
  await pressRow('Major scales');
  await chooseAction('C major', 'Stats');
};

it('invites the player to play a song without attempts', async () => {
  await showStats([]);

  expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
});

describe('with two attempts', () => {
  beforeEach(() =>
    showStats([
      buildAttempt({
        localDate: '2027-01-12',
        scorePct: 57.9,
        tempoBpm: 140,
        transpose: 2,
      }),
      buildAttempt({ scorePct: 100, tempoBpm: 95 }),
    ]),
  );

  it.each([
    'Best: 100%',
    'Average: 78%',
    'Attempts: 2',
    'Clean runs: 1',
    'Fastest clean run: 95 BPM',
  ])('shows "%s"', label => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the date, tempo and key of a touched point', async () => {
    await touchChart(0.1);

    expect(getChart()).toHaveAccessibilityValue({
      text: /^57%, Yesterday, 12:00 PM\s140 BPM · D major$/,
    });
  });

  it('opens Practice from Play', async () => {
    await press('Play');

    expect(screen.queryByText('Song stats')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

it('lists the last 20 attempts, newest first', async () => {
  await showStats(
    Array.from({ length: 25 }, (_, index) =>
      buildAttempt({ tempoBpm: 100 + index }),
    ),
  );

  const rows = screen.getAllByText(/^\d+ BPM · C major$/);

  expect(rows).toHaveLength(20);
  expect(rows[0]).toHaveTextContent('124 BPM · C major');
});

it('names the measures of an attempt that covered a section', async () => {
  await showStats([buildAttempt({ firstMeasureIndex: 4 })]);

  expect(screen.getByText('80 BPM · C major · measures 5–8')).toBeOnTheScreen();
});

it('says how many attempts a point of a long history averages', async () => {
  await showStats(buildAttempts(120));

  expect(
    screen.getByText('Each point averages up to 3 attempts'),
  ).toBeOnTheScreen();
});

it('opens the Paywall from the stats of a locked song', async () => {
  const [song] = listBuiltInSongs('minor-scales');
  await launchWithAttempts([buildAttempt({ songId: song.id })]);
  await pressRow('Minor scales');
  await chooseAction(song.title, 'Stats');

  await press('Unlock this song');

  expect(screen.getByText('Every scale, every key')).toBeOnTheScreen();
});

it('labels a day once on the chart axis', async () => {
  await showStats(buildAttempts(5));

  await touchChart(0.5);

  expect(
    screen.getAllByText('Today', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
