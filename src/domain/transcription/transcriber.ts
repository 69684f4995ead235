import { clamp } from '@/utils/clamp';
import { getMedian } from '@/utils/median';

import { createFrameAnalyzer, type Frame } from './frameAnalyzer';
import { NoteTracker } from './NoteTracker';
import { createTailCanceller } from './tailCancellation';
import { roundToSemitones, type DetectedNote } from './tuning';

const MIN_GATE_DB = -80;
/** Limits the gate of a player who sounds a note throughout the lead-in. */
const MAX_GATE_DB = -45;
const GATE_MARGIN_DB = 6;

export type Transcriber = {
  /** Returns the frames that `samples` complete, without a pitch where they are under the gate. */
  addSamples(samples: Int16Array): Frame[];
  /** The notes so far, the sounding one included, timed from the first sample. */
  listNotes(): DetectedNote[];
};

/**
 * The streaming pipeline from samples to notes. The first `leadInMs` hold no
 * notes: they measure the room, so that a steady hum stays under the gate.
 */
export const createTranscriber = (a4Hz: number, leadInMs = 0): Transcriber => {
  const cancelTail = createTailCanceller(a4Hz);
  const tracker = new NoteTracker();
  const leadInLevelsDb: number[] = [];
  let gateDb = MIN_GATE_DB;

  const applyGate = (frame: Frame): Frame => {
    const isLeadIn = frame.timeMs < leadInMs;
    if (isLeadIn) {
      leadInLevelsDb.push(frame.levelDb);
      gateDb = clamp(
        getMedian(leadInLevelsDb) + GATE_MARGIN_DB,
        MIN_GATE_DB,
        MAX_GATE_DB,
      );
    }
    return isLeadIn || frame.levelDb < gateDb
      ? { ...frame, midi: null }
      : frame;
  };

  return {
    addSamples: createFrameAnalyzer(a4Hz, (rawFrame, frameSamples) => {
      const frame = applyGate(
        cancelTail(rawFrame, frameSamples, tracker.notes),
      );
      tracker.addFrame(frame);
      return frame;
    }),
    listNotes: () => roundToSemitones(tracker.notes),
  };
};
