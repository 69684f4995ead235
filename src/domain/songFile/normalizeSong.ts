import type { Measure, SongContent } from '@/types/song';

import { normalizeName } from './names';
import { buildMeasures, listMusicEvents } from '../music/events';
import { convertTicksToBeats, METERS } from '../music/ticks';
import { normalizeChordSymbol } from '../theory/chords';
import { findEasiestTranspose } from '../theory/transposition';

/** Without an event, the first measure would be a pickup of no length. */
const fillEmptyFirstMeasure = ({
  timeSig,
  measures,
}: SongContent): Measure[] => {
  const [firstMeasure, ...otherMeasures] = measures;
  if (firstMeasure.notes.length > 0) {
    return measures;
  }
  const durationBeats = convertTicksToBeats(METERS[timeSig].measureTicks);
  return [
    {
      ...firstMeasure,
      notes: [{ midi: null, startBeat: 0, durationBeats, accidental: 'none' }],
    },
    ...otherMeasures,
  ];
};

/**
 * The one form in which a song is stored: beats on exact ticks, explicit rests,
 * normalized chord symbols, and no measure after the last event. `content` must
 * have passed `findSongProblem`.
 */
export const normalizeSong = (content: SongContent): SongContent => {
  const { concertKey, mode, tempoBpm, timeSig, openingKey } = content;
  const measures = fillEmptyFirstMeasure(content);
  const easiestTranspose =
    openingKey === 'easiest' ? findEasiestTranspose(content) : null;
  return {
    title: normalizeName(content.title),
    concertKey,
    mode,
    tempoBpm,
    timeSig,
    openingKey,
    defaultTranspose: easiestTranspose ?? content.defaultTranspose,
    measures: buildMeasures(
      listMusicEvents({ timeSig, measures }),
      timeSig,
      measures.map(({ chord }) => chord && normalizeChordSymbol(chord)),
    ),
  };
};
