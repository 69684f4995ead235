import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  findPeakHz,
  measureAmplitude,
  measurePeak,
  sliceSamples,
} from '../../support/audio';
import { openScale } from '../../support/practice';
import { advanceTime, press, renderApp } from '../../support/renderApp';

/** Written C4, the first note of the C major scale, and its chord's lowest tone. */
const FIRST_NOTE_HZ = 233.08;
const CHORD_BASS_HZ = FIRST_NOTE_HZ / 2;

/** After 200 ms of silence and a count-in of four beats at 90 BPM. */
const FIRST_NOTE_MS = 200 + (4 * 60_000) / 90;

/** Runs `changeSettings` in Settings, plays C major, and returns its first note's samples. */
const renderFirstNote = async (changeSettings, settings = {}) => {
  const services = await renderApp({ settings });
  await press('Settings', 'tab');
  await changeSettings();
  await press('Library', 'tab');
  await openScale('C major');
  await press('Play');
  await advanceTime();
  const samples = services.audioOutput.activePlayer.file.getSamples();
  screen.unmount();
  return sliceSamples(samples, FIRST_NOTE_MS, FIRST_NOTE_MS + 600);
};

const keepSettings = async () => undefined;

it('tunes the melody to A4 = 415 Hz', async () => {
  const samples = await renderFirstNote(() => press('Decrease Tuning (A4)'), {
    a4Hz: 416,
    chordVolume: 0,
  });

  expect(findPeakHz(samples, 215, 240)).toBeCloseTo(219.84, 0);
});

it('renders no chord at chord volume 0', async () => {
  const withChord = await renderFirstNote(keepSettings);

  const withoutChord = await renderFirstNote(() =>
    act(async () =>
      fireEvent(screen.getByLabelText('Chord volume'), 'valueChange', 0),
    ),
  );

  expect(measureAmplitude(withoutChord, CHORD_BASS_HZ)).toBeLessThan(
    measureAmplitude(withChord, CHORD_BASS_HZ) / 100,
  );
});

it('removes the click from the start of a beat with the metronome off', async () => {
  const withClick = await renderFirstNote(keepSettings);

  const withoutClick = await renderFirstNote(() =>
    press('Metronome', 'switch'),
  );

  const click = withClick.map((sample, index) => sample - withoutClick[index]);
  expect(measurePeak(sliceSamples(click, 0, 50))).toBeGreaterThan(1000);
  expect(measurePeak(sliceSamples(click, 200, 600))).toBeLessThanOrEqual(1);
});

it('renders a flugelhorn with weaker upper partials than a trumpet', async () => {
  const measureBrightness = samples =>
    measureAmplitude(samples, 5 * FIRST_NOTE_HZ) /
    measureAmplitude(samples, FIRST_NOTE_HZ);
  const trumpet = await renderFirstNote(keepSettings, { chordVolume: 0 });

  const flugelhorn = await renderFirstNote(
    async () => {
      await press(/^Instrument/);
      await press('Flugelhorn in B♭', 'radio');
    },
    { chordVolume: 0 },
  );

  expect(measureBrightness(flugelhorn)).toBeLessThan(
    measureBrightness(trumpet) / 2,
  );
});
