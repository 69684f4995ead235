import { screen } from '@testing-library/react-native';

import { queryRow } from '../support/library';
import {
  advanceTo,
  getFirstNoteMs,
  listNoteLabels,
  openImportedMusic,
  openScale,
  playOpenSong,
  queryCurrentNoteLabel,
  swipeStaff,
} from '../support/practice';
import { press, renderApp, restartApp } from '../support/renderApp';
import { buildEvenMusic, repeatItems, RUN_MIDIS } from '../support/scoring';

const leavePractice = async () => {
  await press('Close');
  await press('Back');
};

describe('acceptance check 1: a major scale with the correct valves', () => {
  it('scores 100% and earns the clean-run badge', async () => {
    await renderApp();
    await openScale('D major');

    await playOpenSong();

    expect(screen.getByRole('img', { name: 'Score 100%' })).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'Clean run' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('First clean run')).toBeOnTheScreen();
  });

  it('shows best 100, average 100 and one attempt after a restart', async () => {
    const services = await renderApp();
    await openScale('G major');
    await playOpenSong();

    await restartApp(services);
    await press(/^Major scales,/);

    expect(queryRow('G major')).toHaveAccessibleName(
      /Best 100%.*Avg 100%.*1 attempt/,
    );
  });
});

it('acceptance check 3: two swipes right from 120 BPM play at 130', async () => {
  const services = await openImportedMusic();

  await swipeStaff('right');
  await swipeStaff('right');
  await press('Play');
  // At 120 BPM the count-in is longer, and the third note would still sound.
  await advanceTo(getFirstNoteMs(services, 130) + (3 * 60_000) / 130 + 20);

  expect(screen.getByText('130 BPM')).toBeOnTheScreen();
  expect(queryCurrentNoteLabel()).toMatch(/valves 23$/);
});

it('acceptance check 4: a swipe up raises the notes and changes the fingerings', async () => {
  await renderApp();
  await openScale('C major');

  await swipeStaff('up');

  expect(listNoteLabels().slice(0, 3)).toEqual([
    'D♭4, valves 123',
    'E♭4, valves 23',
    'F4, valves 1',
  ]);
});

describe('acceptance check 5: a run without valves', () => {
  it('scores 0% without a clean badge, and is saved', async () => {
    await openImportedMusic(buildEvenMusic(repeatItems(RUN_MIDIS, 2)));

    await playOpenSong({ D4: '0', E4: '0', F4: '0', 'A♭4': '0' });

    expect(screen.getByRole('img', { name: 'Score 0%' })).toBeOnTheScreen();
    expect(screen.queryByText(/clean run/i)).toBeNull();
    await leavePractice();
    expect(queryRow('Run')).toHaveAccessibleName(/Best 0%.*1 attempt/);
  });

  it('scores 0% in C major, which has open notes', async () => {
    const services = await renderApp();
    await openScale('C major');

    await press('Play');
    await advanceTo(getFirstNoteMs(services, 90) + 22_000);

    expect(screen.getByRole('img', { name: 'Score 0%' })).toBeOnTheScreen();
    expect(screen.getByText('No valves were pressed')).toBeOnTheScreen();
    await leavePractice();
    expect(queryRow('C major')).toHaveAccessibleName(/Best 0%.*1 attempt/);
  });
});

it('acceptance check 10: portrait shows four lines, and valves only after Play', async () => {
  await renderApp();
  await openScale();
  expect(screen.getAllByTestId('staff-row')).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /^Valve \d$/ })).toBeNull();

  await press('Play');

  expect(screen.getAllByRole('button', { name: /^Valve \d$/ })).toHaveLength(3);
});
