import { screen } from '@testing-library/react-native';

import { getNoteAccuracyPct } from '@/domain/progress/noteAccuracy';
import { readHistorySummary } from '@/services/history/historyRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import {
  chooseOption,
  listNoteLabels,
  openImportedMusic,
  playOpenSong,
  playToResult,
  readAttempts,
} from '../../support/practice';
import { press } from '../../support/renderApp';
import {
  buildEvenMusic,
  repeatItems,
  RUN_FINGERINGS,
  RUN_MIDIS,
} from '../../support/scoring';

/** F4 to D4, with only valve 1 held on the D4. */
const missD4 = async () => {
  const services = await openImportedMusic(buildEvenMusic([64, 65, 62, 68]));
  await playToResult(services, ['12', '1', '1', '23']);
  return services;
};

describe('the mistake review', () => {
  it('names the note, the mistake, and the valves needed and held', async () => {
    await missD4();

    expect(
      screen.getByLabelText('D4 · Wrong valves · Needs 1 and 3, held 1'),
    ).toBeOnTheScreen();
  });

  it('calls a late change to an open note a late release', async () => {
    const services = await openImportedMusic(buildEvenMusic([62, 67, 64, 65]));
    const eighthFingerings = ['13', '13', '13', '0', '12', '12', '1', '1'];

    await playToResult(services, eighthFingerings, { noteMs: 250 });

    expect(
      screen.getByLabelText(
        'G4 · Released late · Needs no valves, held 1 and 3',
      ),
    ).toBeOnTheScreen();
  });

  it('shows further missed notes on request', async () => {
    const services = await openImportedMusic();
    await playToResult(services, repeatItems(['2'], 4));

    await press('Show 1 more');

    expect(screen.getAllByLabelText(/Wrong valves/)).toHaveLength(4);
  });

  it('leaves the marks on the staff, where a tap explains a miss', async () => {
    await missD4();
    await press('Close');

    await press('D4, valves 13, missed');

    expect(screen.getByText('Needs 1 and 3, held 1')).toBeOnTheScreen();
  });

  it('removes the marks when the key changes', async () => {
    await missD4();
    await press('Close');

    await press('Increase Key');

    expect(listNoteLabels().join()).not.toMatch(/missed|correct/);
  });
});

describe('"Drill these notes"', () => {
  it('repeats the missed change at least four times', async () => {
    await missD4();

    await press('Drill these notes');

    const changes = listNoteLabels()
      .join(' ')
      .match(/F4, valves 1 D4, valves 13/g);
    expect(changes.length).toBeGreaterThanOrEqual(4);
  });

  it('is scored but adds no attempt', async () => {
    const services = await missD4();
    await press('Drill these notes');

    await playOpenSong();

    expect(screen.getByLabelText('Score 100%')).toBeOnTheScreen();
    expect(await readAttempts(services)).toHaveLength(1);
  });
});

it('counts the notes of a drill toward the accuracy per note', async () => {
  const services = await openImportedMusic();
  await press('Practice options');
  await press('Drill these measures');

  await playToResult(services, ['1', '12', '1', '23']);

  const { noteAccuracy } = await readHistorySummary(
    createRecordStore(services.storage),
  );
  expect(getNoteAccuracyPct(noteAccuracy, 62)).toBe(0);
  expect(getNoteAccuracyPct(noteAccuracy, 64)).toBe(100);
});

describe('rewards', () => {
  it('show the streak but no new best on a first attempt', async () => {
    await missD4();

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();
  });

  it('show a new best after a better attempt', async () => {
    const services = await missD4();
    await press('Close');

    await playToResult(services, ['12', '1', '13', '23']);

    expect(screen.getByText('New best')).toBeOnTheScreen();
  });
});

it('plays again from Retry', async () => {
  await missD4();

  await press('Retry');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it("opens the song's stats", async () => {
  await missD4();

  await press('Stats');

  expect(screen.getByText('Clean runs')).toBeOnTheScreen();
});

describe('eighth notes at 120 BPM pressed 200 ms late', () => {
  const openEighths = () =>
    openImportedMusic(buildEvenMusic(repeatItems(RUN_MIDIS, 2), 0.5), {
      settings: { latencyOffsetsMs: { speaker: 0, headphones: 200 } },
    });
  const playLate = services =>
    playToResult(services, repeatItems(RUN_FINGERINGS, 2), {
      noteMs: 250,
      delayMs: 200,
    });

  it('score 100% with the 200 ms headphone offset', async () => {
    const services = await openEighths();
    await chooseOption('Headphones', 'radio');

    await playLate(services);

    expect(screen.getByLabelText('Score 100%')).toBeOnTheScreen();
  });

  it('are missed without it, and calibration is offered', async () => {
    const services = await openEighths();

    await playLate(services);

    expect(screen.getByLabelText('Score 0%')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /about 200\sms late/ }),
    ).toBeOnTheScreen();
  });
});
