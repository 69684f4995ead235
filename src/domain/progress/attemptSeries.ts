import type { Attempt } from '@/types/attempt';
import { splitIntoChunks } from '@/utils/collections';

/** More points than this cannot be told apart, or touched, on a phone. */
const MAX_POINT_COUNT = 40;

/** One attempt, or the average of consecutive attempts in a long history. */
type AttemptPoint = {
  attempts: Attempt[];
  averagePct: number;
  isClean: boolean;
};

/** `attempts` must be oldest first. */
export const buildAttemptSeries = (attempts: Attempt[]): AttemptPoint[] =>
  splitIntoChunks(
    attempts,
    Math.max(1, Math.ceil(attempts.length / MAX_POINT_COUNT)),
  ).map(group => ({
    attempts: group,
    averagePct:
      group.reduce((sum, attempt) => sum + attempt.scorePct, 0) / group.length,
    isClean: group.every(attempt => attempt.clean),
  }));
