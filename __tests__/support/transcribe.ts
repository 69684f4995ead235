import { createLibrary, launchWithTier } from './library';
import { advanceTime, press } from './renderApp';
import { synthesizeTones } from '../../dev/synthesizeTones';

/** At the default 80 BPM. */
export const BEAT_MS = 750;
const LEAD_SILENCE_MS = 200;

/** Launches on Pro and opens Transcribe in a new library, "Warmups". */
export const openTranscribe = async (permissionStatus = 'granted') => {
  const services = await launchWithTier('pro');
  services.microphonePermission.status = permissionStatus;
  await createLibrary('Warmups');
  await press('Transcribe');
  return services;
};

/** Starts a recording and waits for the end of its count-in. */
export const waitForBeatZero = async services => {
  await press('Start recording');
  await advanceTime(1000);
  const beatZeroMs =
    services.audioOutput.activePlayer.audioStartMs +
    LEAD_SILENCE_MS +
    4 * BEAT_MS;
  await advanceTime(beatZeroMs - services.clock.getMonotonicMs());
};

/** Plays one quarter note for each concert pitch, and rests for `null`. */
export const playQuarterNotes = async (services, midis) => {
  services.microphone.play(
    synthesizeTones(
      midis.flatMap((midi, index) =>
        midi === null
          ? []
          : { midi, startMs: index * BEAT_MS, durationMs: BEAT_MS - 60 },
      ),
    ),
  );
  await advanceTime(midis.length * BEAT_MS);
};

/** Ends during the recording, after `midis`. */
export const recordNotes = async midis => {
  const services = await openTranscribe();
  await waitForBeatZero(services);
  await playQuarterNotes(services, midis);
  return services;
};

export const reviewNotes = async midis => {
  const services = await recordNotes(midis);
  await press('Stop and review');
  return services;
};
