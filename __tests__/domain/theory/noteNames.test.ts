import { formatNoteName, formatPitchName } from '@/domain/theory/noteNames';
import { NOTE_NAME_STYLES } from '@/types/settings';

it.each([
  [6, 0, ['B', 'H', 'Si']],
  [6, -1, ['B♭', 'B', 'Si♭']],
  [6, 1, ['B♯', 'His', 'Si♯']],
  [0, -1, ['C♭', 'Ces', 'Do♭']],
  [2, -1, ['E♭', 'Es', 'Mi♭']],
  [5, -1, ['A♭', 'As', 'La♭']],
  [3, 1, ['F♯', 'Fis', 'Fa♯']],
  [3, 2, ['F𝄪', 'Fisis', 'Fa𝄪']],
  [6, -2, ['B𝄫', 'Heses', 'Si𝄫']],
])('names step %i with alteration %i %j', (step, alteration, expectedNames) => {
  const names = NOTE_NAME_STYLES.map(style =>
    formatNoteName({ step, alteration }, style),
  );

  expect(names).toEqual(expectedNames);
});

it('appends the octave to a pitch name', () => {
  expect(
    formatPitchName({ step: 3, alteration: 1, octave: 4 }, 'letters'),
  ).toBe('F♯4');
});
