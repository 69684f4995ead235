/**
 * Prints the notes of each WAV file as one JSON line, using the app's pipeline.
 * Usage: npm run transcribe -- FILE.wav...
 */
import { readWav } from './transcription/readWav';
import { transcribeSamples } from './transcription/transcribeSamples';

const convertMsToSeconds = (timeMs: number): number =>
  Math.round(timeMs) / 1000;

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run transcribe -- FILE.wav...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    const notes = transcribeSamples(readWav(file)).map(note => ({
      concertMidi: note.concertMidi,
      startSeconds: convertMsToSeconds(note.startMs),
      endSeconds: convertMsToSeconds(note.endMs),
    }));
    console.log(JSON.stringify({ file, notes }));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
