import { BUILT_IN_LIBRARIES, listBuiltInSongs } from '@/catalog/catalog';

import {
  listCaseOverlaps,
  listLayoutCases,
} from '../../scripts/songChecks/overlaps';
import { isCleanUnderPerfectPlay } from '../../scripts/songChecks/perfectPlay';

const listLayoutFaults = song =>
  listLayoutCases(song)
    .flatMap(layoutCase =>
      layoutCase.layout.visibleLineCount < layoutCase.options.visibleLineCount
        ? 'a line is too tall'
        : listCaseOverlaps(layoutCase),
    )
    .map(fault => `${song.id}: ${fault}`);

describe.each(BUILT_IN_LIBRARIES.map(library => library.id))(
  '%s',
  libraryId => {
    it('fills the smallest phone without overlap in every playable key and note-name style', () => {
      expect(listBuiltInSongs(libraryId).flatMap(listLayoutFaults)).toEqual([]);
    });

    it('is clean under perfect play in every playable key', () => {
      const uncleanSongs = listBuiltInSongs(libraryId).filter(
        song => !isCleanUnderPerfectPlay(song),
      );

      expect(uncleanSongs.map(song => song.id)).toEqual([]);
    });
  },
);
