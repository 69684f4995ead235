import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listMusicEvents } from '@/domain/music/events';
import { spellEvents } from '@/domain/theory/spelling';
import { resolveSemitoneShift } from '@/domain/theory/transposition';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import type { Passage } from '@/services/practice/completedPass';
import type { ValveMask } from '@/types/pitch';
import type { Mistake } from '@/types/scoring';
import type { MeasureRange } from '@/types/song';

const OPEN_MISTAKE_KEYS = {
  wrong: 'wrong',
  late: 'releasedLate',
  releasedEarly: 'pressedEarly',
} as const;

/** Joins the independent phrases of one line, leaving out absent ones. */
export const joinPhrases = (...phrases: (string | false | null)[]): string =>
  phrases.filter(Boolean).join(' · ');

/** Returns the name of an event of `passage` as the staff spells it: "F♯4" or "Rest". */
export const useFormatEventName = ({
  music,
  transpose,
}: Passage): ((eventIndex: number) => string) => {
  const { t } = useTranslation('practice');
  const { formatPitch } = useMusicLabels();
  const pitches = useMemo(
    () =>
      spellEvents(
        music,
        listMusicEvents(music),
        resolveSemitoneShift(music, transpose) ?? transpose,
      ),
    [music, transpose],
  );
  return eventIndex => {
    const pitch = pitches[eventIndex];
    return pitch ? formatPitch(pitch) : t('note.rest');
  };
};

/** An open note or a rest begins with a release and ends with a press. */
export const useFormatMistakeKind = (): ((mistake: Mistake) => string) => {
  const { t } = useTranslation('practice');
  return ({ kind, expectedValveMask }) =>
    t(`mistake.${expectedValveMask === 0 ? OPEN_MISTAKE_KEYS[kind] : kind}`);
};

/** "Needs 1 and 3, held 1" */
export const useFormatMistakeValves = (): ((mistake: Mistake) => string) => {
  const { t } = useTranslation('practice');
  const { formatValves } = useMusicLabels();
  const formatMask = (valveMask: ValveMask): string =>
    valveMask === 0 ? t('note.noValves') : formatValves(valveMask);
  return ({ expectedValveMask, heldValveMask }) =>
    t('note.needsAndHeld', {
      expected: formatMask(expectedValveMask),
      held: formatMask(heldValveMask),
    });
};

/** "Measures 9–16" */
export const useFormatMeasureRange = (): ((range: MeasureRange) => string) => {
  const { t } = useTranslation('practice');
  return ({ firstMeasureIndex, lastMeasureIndex }) =>
    firstMeasureIndex === lastMeasureIndex
      ? t('measure', { number: firstMeasureIndex + 1 })
      : t('measures', {
          first: firstMeasureIndex + 1,
          last: lastMeasureIndex + 1,
        });
};
