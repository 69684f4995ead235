import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  getFirstNoteMs,
  holdValves,
  listNoteLabels,
  openImportedMusic,
  performFingerings,
  playFingerings,
  playToResult,
  queryCurrentNoteLabel,
  readAttempts,
  waitForResult,
} from '../../support/practice';
import {
  advanceTime,
  emitAppState,
  LANDSCAPE,
  press,
} from '../../support/renderApp';
import {
  buildEvenMusic,
  repeatItems,
  RUN_FINGERINGS,
} from '../../support/scoring';

/** Eight measures of D4, then three of E4, F4 and G4. */
const TWO_SECTIONS = buildEvenMusic([...repeatItems([62], 8), 64, 65, 67], 4);

const listShownFingerings = () =>
  listNoteLabels().filter(label => label.includes('valves'));

describe('fingering hints', () => {
  it('can be hidden', async () => {
    await openImportedMusic();

    await chooseOption('Never', 'radio');

    expect(listShownFingerings()).toEqual([]);
  });

  it('appear on a note when it is missed', async () => {
    const settings = { fingeringHints: 'never' };
    const services = await openImportedMusic(undefined, { settings });

    await playFingerings(services, ['13', '2', '1']);

    expect(listShownFingerings()).toEqual(['E4, valves 12, missed']);
  });

  it('can be limited to the notes missed before', async () => {
    const services = await openImportedMusic();
    await chooseOption('Notes I miss', 'radio');
    await playToResult(services, ['13', '2', '1', '23']);

    await press('Retry');

    expect(listShownFingerings()).toEqual(['E4, valves 12']);
  });
});

it('hides the note names and keeps the fingerings', async () => {
  await openImportedMusic();
  const countNames = () =>
    screen.UNSAFE_queryAllByProps({ children: 'F' }).length;
  expect(countNames()).toBeGreaterThan(0);

  await chooseOption('Note names');

  expect(countNames()).toBe(0);
  expect(listShownFingerings()).toHaveLength(4);
});

describe('Learn mode', () => {
  const startLearning = async () => {
    const services = await openImportedMusic();
    await chooseOption(/^Learn mode/);
    await press('Play');
    return services;
  };

  it('waits on a note until its valves are held, then sounds it', async () => {
    const { audioOutput } = await startLearning();
    await advanceTime(5000);
    expect(queryCurrentNoteLabel()).toBe('Current note D4, valves 13');

    await holdValves('13');
    await advanceTime();

    expect(queryCurrentNoteLabel()).toBe('Current note E4, valves 12');
    expect(audioOutput.startedPlayers).toHaveLength(1);
  });

  it('loads the notes before they are needed', async () => {
    const { audioOutput } = await startLearning();

    expect(audioOutput.loadedPlayers.size).toBe(4);
  });

  it('ends without an attempt', async () => {
    const services = await startLearning();

    await performFingerings(RUN_FINGERINGS, performance.now(), 700);

    expect(screen.getByText('You found every note')).toBeOnTheScreen();
    expect(await readAttempts(services)).toEqual([]);
  });

  it('keeps the screen awake until the app leaves the foreground', async () => {
    const { keepAwake } = await startLearning();
    expect(keepAwake.isActive).toBe(true);

    await emitAppState('background');

    expect(keepAwake.isActive).toBe(false);
  });
});

describe('a loop', () => {
  const playTwoPasses = async () => {
    const services = await openImportedMusic();
    await press('Loop', 'switch');
    await playFingerings(services, [
      ...RUN_FINGERINGS,
      '2',
      '12',
      '1',
      '23',
      '13',
    ]);
    return services;
  };

  it('saves each pass and shows its score without stopping', async () => {
    const services = await playTwoPasses();

    expect(await readAttempts(services)).toMatchObject([
      { scorePct: 100 },
      { scorePct: 75 },
    ]);
    expect(screen.getByText(/^Pass 2: 75%/)).toBeOnTheScreen();
    expect(services.audioOutput.startedPlayers).toHaveLength(1);
  });

  it('lists the completed passes after Stop, and reviews the chosen one', async () => {
    await playTwoPasses();
    await press('Stop');
    expect(screen.getAllByRole('radio', { name: /^Pass/ })).toHaveLength(2);

    await press('Pass 1: 100%', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Clean run' }),
    ).toBeOnTheScreen();
  });

  it('plays the chosen section and records its measures', async () => {
    const services = await openImportedMusic(TWO_SECTIONS);
    await chooseOption('Increase Section', 'button');

    await playFingerings(services, ['12', '1', '0'], { noteMs: 2000 });
    await waitForResult();

    expect(await readAttempts(services)).toMatchObject([
      { firstMeasureIndex: 8, lastMeasureIndex: 10, clean: true },
    ]);
  });

  it('restarts on the first section when it is turned on during play', async () => {
    const services = await openImportedMusic(TWO_SECTIONS, {
      windowSize: LANDSCAPE,
    });
    await playFingerings(services, ['13'], { noteMs: 17_000 });

    await press('Loop', 'switch');
    await advanceTime(1000);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it.each([
    [/^Speed up/, RUN_FINGERINGS, { tempoBpm: 125, transpose: 0 }],
    [/^Change key/, ['23', '1', '2', '12'], { tempoBpm: 120, transpose: 1 }],
  ])('applies %s after a clean pass', async (option, fingerings, expected) => {
    const services = await openImportedMusic();
    await chooseOption(option);
    await playFingerings(services);
    await advanceTime(400);
    await advanceTime(500);

    const startMs = getFirstNoteMs(services, expected.tempoBpm);
    await performFingerings(fingerings, startMs, 60_000 / expected.tempoBpm);
    await waitForResult();

    expect((await readAttempts(services))[1]).toMatchObject({
      ...expected,
      clean: true,
    });
  });

  it('keeps the tempo after a pass with a miss', async () => {
    const services = await openImportedMusic();
    await chooseOption(/^Speed up/);

    await playFingerings(services, ['2', '12', '1', '23']);
    await waitForResult();

    expect(screen.getByText(/120 BPM$/)).toBeOnTheScreen();
  });
});

describe('a drill of chosen measures', () => {
  const openDrill = async () => {
    const services = await openImportedMusic(
      buildEvenMusic([62, 64, 65, 67], 4),
    );
    await press('Increase Key');
    await press('Practice options');
    await press('Increase First measure');
    await press('Increase Last measure');
    await press('Drill these measures');
    return services;
  };

  it('holds those measures in the current key', async () => {
    await openDrill();

    expect(
      screen.getByRole('heading', { name: 'Measures 2–3' }),
    ).toBeOnTheScreen();
    expect(listNoteLabels()).toEqual(['F4, valves 1', 'G♭4, valves 2']);
  });

  it('repeats without adding attempts', async () => {
    const services = await openDrill();

    await playFingerings(services, ['1', '2', '1'], { noteMs: 2000 });

    expect(screen.getByText(/^Pass 1: 100%/)).toBeOnTheScreen();
    expect(await readAttempts(services)).toEqual([]);
  });
});
