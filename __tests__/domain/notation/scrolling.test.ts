import { followPlayedLine, revealLine } from '@/domain/notation/scrolling';

const listFirstRows = (lineIndexes, range) => {
  let firstRow = 0;
  return lineIndexes.map(
    lineIndex => (firstRow = followPlayedLine(firstRow, lineIndex, range)),
  );
};

it('keeps the played line on top of two, and stops at the end', () => {
  expect(
    listFirstRows([0, 1, 2, 3], {
      lineCount: 4,
      visibleLineCount: 2,
      isCyclic: false,
    }),
  ).toEqual([0, 1, 2, 2]);
});

it('keeps the previous line in view among four', () => {
  expect(
    listFirstRows([0, 1, 2, 3, 4, 5], {
      lineCount: 6,
      visibleLineCount: 4,
      isCyclic: false,
    }),
  ).toEqual([0, 0, 1, 2, 2, 2]);
});

it('scrolls one row at a time through the repeat of a loop', () => {
  expect(
    listFirstRows([0, 1, 2, 0, 1], {
      lineCount: 3,
      visibleLineCount: 2,
      isCyclic: true,
    }),
  ).toEqual([0, 1, 2, 3, 4]);
});

it.each([
  [5, 4],
  [2, 2],
  [9, 6],
])(
  'reveals line %i from row 4 by moving to row %i',
  (lineIndex, expectedRow) => {
    expect(
      revealLine(4, lineIndex, {
        lineCount: 12,
        visibleLineCount: 4,
        isCyclic: false,
      }),
    ).toBe(expectedRow);
  },
);
