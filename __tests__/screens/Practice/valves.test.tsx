import { Platform, StyleSheet } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Valve } from '@/components/Valve';

import {
  chooseOption,
  fireTouch,
  getValveBounds,
  getValveCenter,
  holdValves,
  openImportedMusic,
  playToResult,
  swipeStaff,
} from '../../support/practice';
import { LANDSCAPE, press } from '../../support/renderApp';

const POINT_ON_STAFF = { pageX: 300, pageY: 80 };

const openInLandscape = (settings = {}) =>
  openImportedMusic(undefined, { windowSize: LANDSCAPE, settings });

const listPressedValves = () =>
  screen
    .queryAllByRole('button', { name: /^Valve \d$/, selected: true })
    .map(valve => valve.props['aria-label']);

const cancelThreeFingers = () =>
  fireTouch('touchCancel', [], [1, 2, 3].map(getValveCenter));

afterEach(() => jest.restoreAllMocks());

it('shows the valves in landscape before Play', async () => {
  await openInLandscape();

  expect(screen.getAllByRole('button', { name: /^Valve \d$/ })).toHaveLength(3);
});

it('keeps the other valves down when one finger lifts', async () => {
  await openInLandscape();
  await holdValves('312');

  await fireTouch('touchEnd', [3, 1].map(getValveCenter));

  expect(listPressedValves()).toEqual(['Valve 1', 'Valve 3']);
});

it('follows a finger that slides to the next valve', async () => {
  await openInLandscape();
  await holdValves('1');

  await fireTouch('touchMove', [getValveCenter(2)]);

  expect(listPressedValves()).toEqual(['Valve 2']);
});

it('ignores a thumb that rests elsewhere', async () => {
  await openInLandscape();

  await fireTouch('touchStart', [POINT_ON_STAFF, getValveCenter(3)]);

  expect(listPressedValves()).toEqual(['Valve 3']);
});

it('releases everything on a system cancel', async () => {
  await openInLandscape();
  await holdValves('12');

  await fireTouch('touchCancel', [getValveCenter(1)]);

  expect(listPressedValves()).toEqual([]);
});

it('keeps the valves down through a swipe', async () => {
  await openInLandscape();
  await holdValves('13');

  await swipeStaff('right');

  expect(listPressedValves()).toEqual(['Valve 1', 'Valve 3']);
});

it('starts a portrait pass released although the last one was stopped with valves held', async () => {
  await openImportedMusic();
  await press('Play');
  await holdValves('13');
  await press('Stop');

  await press('Play');

  expect(listPressedValves()).toEqual([]);
});

it.each(['accessibilityTap', 'accessibilityAction'])(
  'latches a valve on the %s of a screen reader',
  async eventName => {
    await openInLandscape();

    await act(async () =>
      fireEvent(screen.getByLabelText('Valve 2'), eventName),
    );

    expect(listPressedValves()).toEqual(['Valve 2']);
  },
);

it('draws larger valves for a larger button size', async () => {
  const sizes = [];
  for (const buttonSize of ['small', 'medium', 'large']) {
    await openInLandscape({ buttonSize });
    const drawing = screen.getByTestId('valve-1').findByType(Valve).children[0];
    sizes.push(StyleSheet.flatten(drawing.props.style).width);
    screen.unmount();
  }

  expect(sizes).toEqual([76, 89, 100]);
});

describe('the left-handed layout', () => {
  it('mirrors the valves', async () => {
    await openInLandscape();

    await chooseOption('Left-handed layout');

    expect(getValveBounds(3).left).toBeLessThan(getValveBounds(1).left);
    expect(getValveBounds(1).left).toBeLessThan(LANDSCAPE.width / 2);
  });

  it('leaves the fingerings unchanged', async () => {
    const services = await openInLandscape({ leftHanded: true });

    await playToResult(services);

    expect(screen.getByLabelText('Score 100%')).toBeOnTheScreen();
  });
});

describe('a cancelled three-finger touch', () => {
  const TITLE = 'Your phone took over three fingers';

  it('explains the screenshot gesture on Android, once', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await openImportedMusic();
    await press('Play');
    await cancelThreeFingers();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();

    await press('Got it');
    await press('Play');
    await cancelThreeFingers();

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('explains nothing on iOS', async () => {
    await openImportedMusic();
    await press('Play');

    await cancelThreeFingers();

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
