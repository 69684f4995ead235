import type { ValveMask } from '@/types/pitch';
import type {
  Mistake,
  MistakeKind,
  ScoringTarget,
  ValveChange,
} from '@/types/scoring';

import { getScoredWindow } from './scoreNote';
import { listHeldSpans, type HeldSpan } from './valveChanges';

const findLongestHeldMask = (spans: readonly HeldSpan[]): ValveMask => {
  const totalsMs = new Array<number>(8).fill(0);
  for (const { valveMask, durationMs } of spans) {
    totalsMs[valveMask] += durationMs;
  }
  return totalsMs.indexOf(Math.max(...totalsMs));
};

/**
 * Explains a missed `target`. When an accepted mask was held for part of the
 * scored window, the side of it that lost more time names the mistake.
 */
export const diagnoseMistake = (
  target: ScoringTarget,
  changes: readonly ValveChange[],
): Pick<Mistake, 'kind' | 'heldValveMask'> => {
  const { startMs, endMs } = getScoredWindow(target);
  const spans = listHeldSpans(changes, startMs, endMs);
  const isAccepted = (span: HeldSpan): boolean =>
    target.acceptedValveMasks.includes(span.valveMask);

  const firstAcceptedIndex = spans.findIndex(isAccepted);
  let lostBeforeMs = 0;
  let lostAfterMs = 0;
  spans.forEach((span, index) => {
    if (index < firstAcceptedIndex) {
      lostBeforeMs += span.durationMs;
    } else if (!isAccepted(span)) {
      lostAfterMs += span.durationMs;
    }
  });
  const timingKind: MistakeKind =
    lostBeforeMs >= lostAfterMs ? 'late' : 'releasedEarly';

  return {
    kind: firstAcceptedIndex === -1 ? 'wrong' : timingKind,
    heldValveMask: findLongestHeldMask(spans.filter(span => !isAccepted(span))),
  };
};
