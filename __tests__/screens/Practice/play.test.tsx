import { AccessibilityInfo, BackHandler, StatusBar } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { pressRow } from '../../support/library';
import {
  advanceTo,
  getFirstNoteMs,
  listNoteLabels,
  openImportedMusic,
  openScale,
  performFingerings,
  playFingerings,
  playToResult,
  queryCurrentNoteLabel,
  readAttempts,
  swipeStaff,
  waitForResult,
} from '../../support/practice';
import {
  advanceTime,
  emitAppState,
  LANDSCAPE,
  press,
  renderApp,
  resizeWindow,
  restartApp,
} from '../../support/renderApp';
import { buildEvenMusic, RUN_FINGERINGS } from '../../support/scoring';

describe('live feedback', () => {
  it('counts in before the first note', async () => {
    const services = await openImportedMusic();
    await press('Play');

    await advanceTo(getFirstNoteMs(services, 120) - 900);

    expect(screen.getByRole('timer')).toHaveTextContent('2');
    expect(queryCurrentNoteLabel()).toBeNull();
  });

  it('marks the ended notes and highlights the current one', async () => {
    const services = await openImportedMusic();

    await playFingerings(services, ['13', '2']);
    await advanceTime(10);

    expect(listNoteLabels().slice(0, 2)).toEqual([
      'D4, valves 13, correct',
      'E4, valves 12, missed',
    ]);
    expect(queryCurrentNoteLabel()).toBe('Current note F4, valves 1');
  });

  it('scrolls along a note that is tied across whole lines', async () => {
    const tiedMusic = buildEvenMusic([62, 64], 96);
    const services = await openImportedMusic(tiedMusic, {
      windowSize: LANDSCAPE,
    });
    await press('Play');

    await advanceTo(getFirstNoteMs(services, 120) + 95.5 * 500);

    expect(listNoteLabels()).toContain('E4, valves 12');
  });

  it('shows the running score and the notes in a row', async () => {
    const services = await openImportedMusic();

    await playFingerings(services, ['2', '12', '1']);
    await advanceTime(10);

    expect(screen.getByLabelText('Score 66%')).toBeOnTheScreen();
    expect(screen.getByText('2 in a row')).toBeOnTheScreen();
  });
});

describe('the saved attempt', () => {
  it('describes the pass', async () => {
    const services = await openImportedMusic();

    await playToResult(services, ['13', '12', '1', '1']);

    expect(await readAttempts(services)).toMatchObject([
      {
        localDate: '2027-01-13',
        tempoBpm: 120,
        transpose: 0,
        firstMeasureIndex: 0,
        lastMeasureIndex: 0,
        notesTotal: 4,
        notesCorrect: 3,
        scorePct: 75,
        clean: false,
        durationSec: 2,
      },
    ]);
  });

  it('is stored once when a failed save is retried', async () => {
    const services = await openImportedMusic();
    services.storage.remainingWriteCount = 0;
    await playToResult(services);
    await press('Close');
    await press('Retry');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    services.storage.remainingWriteCount = Infinity;
    await press('Retry');

    expect(await readAttempts(services)).toHaveLength(1);
    expect(screen.queryByText(/Couldn't save/)).toBeNull();
  });

  it('accepts an alternate fingering that is enabled in the settings', async () => {
    const settings = { selectedAlternates: { 64: 4 } };
    const services = await openImportedMusic(undefined, { settings });

    await playToResult(services, ['13', '3', '1', '23']);

    expect(await readAttempts(services)).toMatchObject([{ clean: true }]);
  });

  it('is not disturbed by a rotation', async () => {
    const services = await openImportedMusic();
    await playFingerings(services, RUN_FINGERINGS.slice(0, 2));

    await resizeWindow(LANDSCAPE);
    await performFingerings(RUN_FINGERINGS.slice(2), performance.now(), 500);
    await waitForResult();

    expect(await readAttempts(services)).toMatchObject([{ clean: true }]);
  });
});

describe('an unfinished pass', () => {
  it.each([
    ['you left the app', () => emitAppState('background')],
    [
      'the sound was interrupted',
      ({ audioOutput }) => audioOutput.activePlayer.interrupt(),
    ],
  ])('is not saved, and says that %s', async (cause, interrupt) => {
    const services = await openImportedMusic();
    await playFingerings(services, ['13']);

    await interrupt(services);
    await advanceTime(2000);

    expect(screen.getByText(`Stopped because ${cause}`)).toBeOnTheScreen();
    expect(await readAttempts(services)).toEqual([]);
  });

  it('is not saved after Stop', async () => {
    const services = await openImportedMusic();
    await playFingerings(services, ['13']);

    await press('Stop');
    await advanceTime(3000);

    expect(await readAttempts(services)).toEqual([]);
  });

  it('restarts with a count-in at the new tempo after a swipe', async () => {
    const services = await openImportedMusic();
    await playFingerings(services, ['13']);

    await swipeStaff('left');
    await advanceTime(500);
    const startMs = getFirstNoteMs(services, 115);
    await performFingerings(RUN_FINGERINGS, startMs, 60_000 / 115);
    await waitForResult();

    expect(await readAttempts(services)).toMatchObject([
      { tempoBpm: 115, clean: true },
    ]);
  });

  it("stops on Android's back button, and stays on the song", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const services = await openImportedMusic();
    await playFingerings(services, ['13']);

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(services.audioOutput.activePlayer).toBeUndefined();
  });
});

describe('Stop', () => {
  it('does not leave the song when tapped twice', async () => {
    await openImportedMusic();
    await press('Play');

    await press('Stop');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it("does not close a loop's result when tapped twice", async () => {
    const services = await openImportedMusic();
    await press('Loop', 'switch');
    await playToResult(services);

    await press('Stop');
    await press('Close');

    expect(screen.getByText('Clean run')).toBeOnTheScreen();
  });

  it('lets Back leave the song after a pause', async () => {
    await openImportedMusic();
    await press('Play');
    await press('Stop');
    await advanceTime(500);

    await press('Back');

    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });
});

it('says so when the sound cannot be played', async () => {
  const services = await openImportedMusic();
  services.audioOutput.failsLoads = true;

  await press('Play');

  expect(screen.getByText(/Couldn't play the sound/)).toBeOnTheScreen();
});

it('shows a slow preparation, which Stop cancels', async () => {
  const services = await openImportedMusic();
  services.audioOutput.writeDelayMs = 2000;
  await swipeStaff('right');
  await press('Play');
  await advanceTime(600);
  expect(screen.getByText('Preparing…')).toBeOnTheScreen();

  await press('Stop');
  await advanceTime(30_000);

  expect(services.audioOutput.startedPlayers).toEqual([]);
});

it('sounds a tapped note and shows its valves', async () => {
  const services = await openImportedMusic();

  await press('D4, valves 13');

  expect(screen.getByText('Valves 1 and 3')).toBeOnTheScreen();
  expect(services.audioOutput.startedPlayers).toHaveLength(1);
});

describe('the status bar', () => {
  const isStatusBarHidden = () =>
    screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden);

  it('gives its height to the staff in landscape', async () => {
    await openImportedMusic(undefined, { windowSize: LANDSCAPE });

    expect(isStatusBarHidden()).toBe(true);
  });

  it('returns on the next screen', async () => {
    await openImportedMusic(undefined, { windowSize: LANDSCAPE });

    await press('Song stats');

    expect(isStatusBarHidden()).toBe(false);
  });
});

describe('tempo and key', () => {
  it('remembers the tempo of a song after a restart', async () => {
    const services = await renderApp();
    await openScale();
    await press('Increase Tempo');

    await restartApp(services);
    await openScale();

    expect(screen.getByText('95 BPM')).toBeOnTheScreen();
  });

  it.each([
    ['left', buildEvenMusic([62]), '115 BPM'],
    ['down', buildEvenMusic([62]), 'B major'],
    [
      'down',
      buildEvenMusic([54, 66]),
      'B major, an octave higher to stay in range',
    ],
    [
      'up',
      buildEvenMusic([54, 84]),
      "That key is out of your instrument's range",
    ],
    [
      'right',
      { ...buildEvenMusic([62]), tempoBpm: 240 },
      '240 BPM is the fastest tempo',
    ],
  ])('answers a swipe %s with a toast (%#)', async (direction, music, text) => {
    await openImportedMusic(music);

    await swipeStaff(direction);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      text,
    );
  });
});

describe('a song that cannot be read', () => {
  const openUnreadableSong = async () => {
    const services = await openImportedMusic();
    await press('Back');
    services.storage.failsReads = true;
    await pressRow('Run');
    return services;
  };

  it('says so', async () => {
    await openUnreadableSong();

    expect(screen.getByText("Couldn't open this song")).toBeOnTheScreen();
  });

  it('opens after a retry', async () => {
    const services = await openUnreadableSong();
    services.storage.failsReads = false;

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('when the entitlement ends', () => {
  const endEntitlement = async ({ billing }) => {
    billing.purchases = [];
    await emitAppState('active');
    await advanceTime();
  };

  it('locks the open song and silences it', async () => {
    const services = await openImportedMusic();
    await press('Play');

    await endEntitlement(services);

    expect(screen.getByText('This song is locked')).toBeOnTheScreen();
    expect(services.audioOutput.activePlayer).toBeUndefined();
  });

  it('locks a drill of that song', async () => {
    const services = await openImportedMusic();
    await press('Practice options');
    await press('Drill these measures');

    await endEntitlement(services);

    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });
});
