import { FRAME_SAMPLE_COUNT } from '@/domain/transcription/pitchDetector';
import { createTranscriber } from '@/domain/transcription/transcriber';
import type { DetectedNote } from '@/domain/transcription/tuning';

export const A4_HZ = 440;

export const transcribeSamples = (samples: Int16Array): DetectedNote[] => {
  const transcriber = createTranscriber(A4_HZ);
  transcriber.addSamples(samples);
  // Silence completes the frames that overlap the end.
  transcriber.addSamples(new Int16Array(FRAME_SAMPLE_COUNT));
  return transcriber.listNotes();
};
