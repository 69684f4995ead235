import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import {
  BUILT_IN_LIBRARIES,
  getBuiltInSong,
  listBuiltInSongs,
} from '@/catalog/catalog';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { createI18n } from '@/i18n/createI18n';
import { useSettings } from '@/store/SettingsContext';

import { parseWrittenKey } from '../support/theory';

jest.mock('@/store/SettingsContext');

const renderLabels = (noteNames = 'letters') => {
  jest.mocked(useSettings).mockReturnValue({ settings: { noteNames } });
  const i18n = createI18n('en');
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
  );
  return renderHook(useMusicLabels, { wrapper }).result.current;
};

it('names the transposed written key in the note-name style', () => {
  expect(
    renderLabels('german').formatWrittenKey(parseWrittenKey('A minor'), 2),
  ).toBe('H minor');
});

it.each([
  ['D major', 'concert C'],
  ['A minor', 'concert G minor'],
])('names the concert key of written %s', (keyName, expectedLabel) => {
  expect(renderLabels().formatConcertKey(parseWrittenKey(keyName), 0)).toBe(
    expectedLabel,
  );
});

it.each([
  [0, 'open'],
  [4, '3'],
  [5, '1 and 3'],
  [7, '1, 2 and 3'],
])('names valve mask %i', (mask, expectedLabel) => {
  expect(renderLabels().formatValves(mask)).toBe(expectedLabel);
});

it('applies the note-name style to a built-in title', () => {
  expect(
    renderLabels('solfege').getSongTitle(getBuiltInSong('major-b-flat')),
  ).toBe('Si♭ major');
});

it('translates every built-in title to its stored English title', () => {
  const songs = BUILT_IN_LIBRARIES.flatMap(({ id }) => listBuiltInSongs(id));

  expect(songs.map(renderLabels().getSongTitle)).toEqual(
    songs.map(({ title }) => title),
  );
});

it("does not interpolate a user's title", () => {
  expect(renderLabels().getSongTitle({ title: '$t(a) {{count}}' })).toBe(
    '$t(a) {{count}}',
  );
});

it.each([
  [true, 'Technical etudes'],
  [false, 'Warmups'],
])(
  'translates a library name only if builtIn is true (%s)',
  (builtIn, expectedName) => {
    expect(
      renderLabels().getLibraryName({ id: 'etudes', name: 'Warmups', builtIn }),
    ).toBe(expectedName);
  },
);
