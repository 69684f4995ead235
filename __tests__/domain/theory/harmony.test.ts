import { harmonizeMusic } from '@/domain/theory/harmony';

import { buildWrittenMusic } from '../../support/theory';

const listChords = (keyName, pitchNames) =>
  harmonizeMusic(buildWrittenMusic(keyName, pitchNames)).measures.map(
    ({ chord }) => chord,
  );

it('prefers the primary triads, at concert pitch', () => {
  expect(listChords('D major', 'D4 E4 G4 A4')).toEqual(['C', 'G', 'F', 'C']);
});

it('uses the major dominant in minor', () => {
  expect(listChords('B minor', 'A#3 B3')).toEqual(['E', 'Am']);
});

it('gives no chord to a rest or to a note outside the key', () => {
  expect(listChords('C major', 'r F#4')).toEqual([null, null]);
});
