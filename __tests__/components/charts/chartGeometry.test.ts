import {
  getAxisMaximum,
  getPointIndex,
  getPointX,
  splitAtGaps,
} from '@/components/charts/chartGeometry';

it.each([
  [null, 2],
  [0.3, 2],
  [7, 8],
  [20, 20],
  [21, 40],
  [385, 400],
])('gives the value %s an axis up to %i', (value, expectedMaximum) => {
  expect(getAxisMaximum([{ value }])).toBe(expectedMaximum);
});

it.each([0, 17, 39])('finds point %i at its own position', index => {
  expect(getPointIndex(getPointX(index, 40, 300), 40, 300)).toBe(index);
});

it.each([
  [-50, 0],
  [350, 6],
])('maps x = %i, outside the plot, to point %i', (x, expectedIndex) => {
  expect(getPointIndex(x, 7, 300)).toBe(expectedIndex);
});

it('breaks the line at gaps', () => {
  const [first, second, third] = [1, 2, 3].map(x => ({ x, y: 0 }));

  expect(splitAtGaps([null, first, null, null, second, third])).toEqual([
    [first],
    [second, third],
  ]);
});
