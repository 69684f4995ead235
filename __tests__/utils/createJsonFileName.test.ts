import { createJsonFileName } from '@/utils/createJsonFileName';

it.each([
  ['B♭ warmups', 'B♭ warmups.json'],
  ['きらきら星 🎺', 'きらきら星 🎺.json'],
  ['../x', 'x.json'],
  ['{{count}}', 'count.json'],
  ['$t(a)', 't(a).json'],
  ['C:\\50% #1?', 'C 50 1.json'],
  ['..', 'Trivalve.json'],
  ['NUL', 'Trivalve.json'],
  ['cut \ud83c', 'cut.json'],
])('turns %p into %p', (title, expectedFileName) => {
  expect(createJsonFileName(title)).toBe(expectedFileName);
});

it('keeps the longest title under 255 bytes', () => {
  const fileName = createJsonFileName('🎺'.repeat(80));

  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
});
