import {
  getConcertKey,
  getKeyAlteration,
  getWrittenKey,
} from '@/domain/theory/keys';
import { formatNoteName } from '@/domain/theory/noteNames';

import { parseWrittenKey } from '../../support/theory';

const formatKey = key =>
  `${formatNoteName(key.tonic, 'letters')}:${key.fifths}`;

it.each([
  ['C major', 'C:0 D♭:-5 D:2 E♭:-3 E:4 F:-1 F♯:6 G:1 A♭:-4 A:3 B♭:-2 B:5'],
  ['C minor', 'C:-3 C♯:4 D:-1 E♭:-6 E:1 F:-4 F♯:3 G:-2 G♯:5 A:0 B♭:-5 B:2'],
])('spells the 12 written keys upward from %s', (keyName, expectedKeys) => {
  const keys = Array.from({ length: 12 }, (_, transpose) =>
    getWrittenKey(parseWrittenKey(keyName), transpose),
  );

  expect(keys.map(formatKey).join(' ')).toBe(expectedKeys);
});

it('puts the concert key a major second below the transposed written key', () => {
  expect(formatKey(getConcertKey(parseWrittenKey('D major'), -2))).toBe(
    'B♭:-2',
  );
});

it.each([
  ['C major', [0, 0, 0, 0, 0, 0, 0]],
  ['D major', [1, 0, 0, 1, 0, 0, 0]],
  ['F major', [0, 0, 0, 0, 0, 0, -1]],
  ['F# major', [1, 1, 1, 1, 1, 1, 0]],
  ['Eb minor', [-1, -1, -1, 0, -1, -1, -1]],
])(
  'alters the letters C to B by the signature of %s',
  (keyName, expectedAlterations) => {
    const key = getWrittenKey(parseWrittenKey(keyName), 0);

    const alterations = [0, 1, 2, 3, 4, 5, 6].map(step =>
      getKeyAlteration(key, step),
    );

    expect(alterations).toEqual(expectedAlterations);
  },
);
