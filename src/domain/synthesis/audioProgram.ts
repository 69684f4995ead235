import { MAX_LATENCY_OFFSET_MS } from '@/domain/limits';
import type { Timeline, TimelineClick } from '@/types/timeline';

import {
  renderCountIn,
  renderPass,
  renderSilence,
  type SoundSettings,
} from './mixer';
import { convertMsToSamples, convertSamplesToMs, encodeSamples } from './wav';

/** Lets the output device wake up and the clock lock before the first sound. */
const LEAD_SILENCE_MS = 200;
/** Lets the end of the sound reach delayed headphones before the player is released. */
const TAIL_MS = MAX_LATENCY_OFFSET_MS;
/** After a count-in the pass is scored, and its last touches can arrive 300 ms late. */
const SCORED_TAIL_MS = TAIL_MS + 350;
/** The file outlasts the run, so a player that stops by itself was always interrupted. */
const END_MARGIN_MS = 400;
const MAX_LOOP_DURATION_MS = 5 * 60_000;

/** Everything that determines the contents of one audio file. */
export type AudioProgram = {
  timeline: Timeline;
  sound: SoundSettings;
  countIn: boolean;
  /** `loop` fills about five minutes. */
  passCount: number | 'loop';
};

/** The parts of the file in order. All times of a run derive from these sample counts. */
export type AudioLayout = {
  leadSampleCount: number;
  passSampleCount: number;
  passCount: number;
  tailSampleCount: number;
};

const listCountInClicks = (program: AudioProgram): TimelineClick[] =>
  program.countIn ? program.timeline.countInClicks : [];

export const computeAudioLayout = (program: AudioProgram): AudioLayout => {
  const { timeline, countIn, passCount } = program;
  const passDurationMs =
    passCount === 1 ? timeline.durationMs : timeline.loopDurationMs;
  const countInMs = -(listCountInClicks(program).at(0)?.timeMs ?? 0);
  return {
    leadSampleCount: convertMsToSamples(LEAD_SILENCE_MS + countInMs),
    passSampleCount: convertMsToSamples(passDurationMs),
    passCount:
      passCount === 'loop'
        ? Math.max(1, Math.floor(MAX_LOOP_DURATION_MS / passDurationMs))
        : passCount,
    tailSampleCount: convertMsToSamples(
      (countIn ? SCORED_TAIL_MS : TAIL_MS) + END_MARGIN_MS,
    ),
  };
};

export const getFileSampleCount = (layout: AudioLayout): number =>
  layout.leadSampleCount +
  layout.passSampleCount * layout.passCount +
  layout.tailSampleCount;

/** The position in the file at which a run is finished. */
export const getRunEndMs = (layout: AudioLayout): number =>
  convertSamplesToMs(getFileSampleCount(layout)) - END_MARGIN_MS;

export type EncodedChunk = { base64: string; sampleCount: number };

export function* encodeChunks(
  chunks: Iterable<Int16Array>,
): Generator<EncodedChunk> {
  for (const samples of chunks) {
    yield { base64: encodeSamples(samples), sampleCount: samples.length };
  }
}

/**
 * Yields the samples of `program` in file order, and renders each chunk on
 * demand. A repeated pass is encoded once; a single pass is never retained.
 */
export function* encodeAudioProgram(
  program: AudioProgram,
  layout: AudioLayout,
): Generator<EncodedChunk> {
  yield* encodeChunks(
    renderCountIn(listCountInClicks(program), layout.leadSampleCount),
  );

  let passBase64 = '';
  for (const chunk of encodeChunks(
    renderPass(program.timeline, program.sound, layout.passSampleCount),
  )) {
    if (layout.passCount > 1) {
      passBase64 += chunk.base64;
    }
    yield chunk;
  }
  for (let passIndex = 1; passIndex < layout.passCount; passIndex++) {
    yield { base64: passBase64, sampleCount: layout.passSampleCount };
  }

  yield* encodeChunks(renderSilence(layout.tailSampleCount));
}
