import { layOutMusic, parseMusic } from '../../support/notation';

const listSymbolTicks = music =>
  layOutMusic(music).lines.flatMap(({ playheadTicks }) =>
    playheadTicks.slice(1).map((tick, index) => tick - playheadTicks[index]),
  );

it.each([
  ['keeps a dotted quarter on the beat', '4/4', 'G4:18 G4:6', [18, 6]],
  ['keeps a syncopated quarter', '4/4', 'G4:6 G4:12 G4:6', [6, 12, 6]],
  ['shows the middle of 4/4', '4/4', 'G4:18 G4:12', [18, 6, 6]],
  ['ties a value that has no symbol', '4/4', 'G4:30', [24, 6]],
  ['ties on the beat rather than after a dot', '4/4', 'G4:21', [12, 9]],
  [
    'ties a note that starts on an off-beat sixteenth',
    '4/4',
    'G4:3 G4:12',
    [3, 9, 3],
  ],
  ['splits an off-beat rest at the beat', '4/4', 'G4:6 r:18', [6, 6, 12]],
  ['splits a note at each barline', '3/4', 'G4:24 G4:60', [24, 12, 36, 12]],
  ['shows both pulses of 6/8', '6/8', 'G4:12 G4:12 G4:12', [12, 6, 6, 12]],
  ['keeps a full measure of 6/8', '6/8', 'G4:36', [36]],
  ['ties a plain value into a triplet', '4/4', 'G4:16 G4:8', [12, 4, 8]],
  [
    'ties quarter-note triplets at the beat',
    '4/4',
    'G4:8 G4:8 G4:8',
    [8, 4, 4, 8],
  ],
  [
    'draws a draft that mixes grids within a beat',
    '4/4',
    'G4:4 G4:3 G4:3 G4:14',
    [4, 3, 3, 2, 12],
  ],
])('%s', (_rule, timeSig, notes, expectedTicks) => {
  expect(listSymbolTicks(parseMusic(notes, { timeSig }))).toEqual(
    expectedTicks,
  );
});
