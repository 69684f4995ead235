import { computePracticeLayout } from '@/screens/Practice/practiceLayout';
import { BUTTON_SIZES } from '@/types/settings';

import { SMALL_VIEWPORTS } from '../../../scripts/songChecks/overlaps';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const SCREENS = [
  [360, 640, NO_INSETS],
  [640, 360, NO_INSETS],
  [390, 844, { ...NO_INSETS, top: 47, bottom: 34 }],
  [844, 390, { top: 0, right: 47, bottom: 21, left: 47 }],
  [1180, 820, NO_INSETS],
];

const listLayouts = (width, height, insets) =>
  BUTTON_SIZES.flatMap(buttonSize =>
    [false, true].map(leftHanded =>
      computePracticeLayout({ width, height, insets, buttonSize, leftHanded }),
    ),
  );

describe.each(SCREENS)('at %d×%d', (width, height, insets) => {
  const layouts = listLayouts(width, height, insets);

  it('leaves no gap between the hit areas', () => {
    for (const { valveHitAreas } of layouts) {
      const [first, second, third] = valveHitAreas;
      expect(first.left + first.width).toBeCloseTo(second.left);
      expect(second.left + second.width).toBeCloseTo(third.left);
    }
  });

  it('draws each valve at least 48 dp across and inside its hit area', () => {
    for (const { valveSize, valveHitAreas, dockHeight } of layouts) {
      expect(valveSize).toBeGreaterThanOrEqual(48);
      expect(valveSize).toBeLessThan(valveHitAreas[0].width);
      expect(valveSize).toBeLessThan(dockHeight);
    }
  });

  it('keeps the valves clear of the side insets', () => {
    for (const { valveHitAreas } of layouts) {
      const [first, , third] = valveHitAreas;
      expect(first.left).toBeGreaterThanOrEqual(insets.left);
      expect(third.left + third.width).toBeLessThanOrEqual(
        width - insets.right,
      );
    }
  });
});

it.each(SCREENS.slice(0, 2))(
  'gives the controls 96 dp at %d×%d',
  (width, height, insets) => {
    expect(listLayouts(width, height, insets)[0].dockHeight).toBe(96);
  },
);

it.each(SMALL_VIEWPORTS.map((viewport, index) => [SCREENS[index], viewport]))(
  'gives the staff the size that check-songs assumes at %j',
  ([width, height, insets], { widthDp, heightDp }) => {
    expect(listLayouts(width, height, insets)[0].staffSize).toEqual({
      width: widthDp,
      height: heightDp,
    });
  },
);
