import { fireEvent, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { Path, Text } from 'react-native-svg';

import { Staff } from '@/components/staff/Staff';
import { LIGHT_THEME } from '@/theme/theme';

import { layOutMusic, parseMusic } from '../../support/notation';
import { advanceTime, press } from '../../support/renderApp';
import { renderWithSettings } from '../../support/staff';

const SHORT_MUSIC = parseMusic('F#4:12 G4:12 r:12 B4:12');
/** Six lines of two measures; each measure has one note and three rests. */
const LONG_MUSIC = parseMusic(
  'C4 D4 E4 F4 G4 A4 B4 C5 D5 E5 F5 G5 '.replaceAll(' ', ':12 r:12 r:12 r:12 '),
);
const STAFF_SIZE = { width: 340, height: 260 };

const buildStaff = props => (
  <Staff music={SHORT_MUSIC} visibleLineCount={2} {...props} />
);

const renderStaff = async (props = {}, settings = {}) => {
  await renderWithSettings(buildStaff(props), settings);
  fireEvent(screen.getByTestId('staff'), 'layout', {
    nativeEvent: { layout: STAFF_SIZE },
  });
  await advanceTime();
};

const shortLayout = layOutMusic(SHORT_MUSIC, {
  widthDp: STAFF_SIZE.width,
  heightDp: STAFF_SIZE.height,
  visibleLineCount: 2,
});

const listDrawnTexts = () =>
  screen.UNSAFE_queryAllByType(Text).map(text => text.props.children);

const listVisiblePitches = () =>
  screen
    .getAllByLabelText(/^[A-G]\d/)
    .map(note => note.props['aria-label'].slice(0, 2))
    .join(' ');

const touch = (element, { locationY = 0, travelDp = 0 }) => {
  fireEvent(element, 'pressIn', {
    nativeEvent: { pageX: 100, pageY: 100, locationY },
  });
  fireEvent.press(element, {
    nativeEvent: { pageX: 100, pageY: 100 + travelDp },
  });
};

describe('labels', () => {
  it('draws the fingering and the name under each note, in the chosen style', async () => {
    await renderStaff(
      {},
      { noteNames: 'german', selectedAlternates: { 67: 5 } },
    );

    expect(listDrawnTexts()).toEqual(['2', 'Fis', '13', 'G', '2', 'H']);
  });

  it('draws no hidden fingering or note name', async () => {
    await renderStaff({
      hidesNoteNames: true,
      isFingeringHidden: eventIndex => eventIndex !== 1,
    });

    expect(listDrawnTexts()).toEqual(['0']);
  });

  it.each([
    [{ highlightedEventIndex: 0 }, 'Current note F♯4, valves 2'],
    [{ highlightedEventIndex: 1 }, 'Current note G4, valves 0'],
    [{ highlightedEventIndex: 2 }, 'Current rest'],
    [
      { highlightedEventIndex: 0, highlightKind: 'selected' },
      'Selected note F♯4, valves 2',
    ],
    [
      { highlightedEventIndex: 0, isFingeringHidden: () => true },
      'Current note F♯4',
    ],
  ])('labels the highlight of %j as "%s"', async (props, expectedLabel) => {
    await renderStaff(props);

    expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('announces a tied note once', async () => {
    await renderStaff({ music: parseMusic('G4:96'), onPressEvent: jest.fn() });

    expect(screen.getAllByRole('button')).toHaveLength(1);
  });
});

describe('live feedback', () => {
  it('says which notes were correct or missed', async () => {
    await renderStaff({ marks: ['correct', 'missed', 'correct'] });

    expect(
      screen.getAllByRole('img').map(note => note.props['aria-label']),
    ).toEqual([
      'F♯4, valves 2, correct',
      'G4, valves 0, missed',
      'Rest, correct',
      'B4, valves 2',
    ]);
  });

  it('draws a cross over a missed note only', async () => {
    await renderStaff({ marks: ['correct', 'missed'] });

    const strokes = screen
      .UNSAFE_getAllByType(Path)
      .flatMap(path => path.props.stroke ?? []);

    expect(strokes).toEqual([LIGHT_THEME.colors.missed]);
  });

  it('moves the playhead between notes', async () => {
    const [first, second] = shortLayout.lines[0].notes;

    await renderStaff({ playheadTick: makeMutable(6) });

    expect(screen.getByTestId('playhead')).toHaveAnimatedStyle({
      opacity: 1,
      transform: [
        {
          translateX:
            (first.x + 0.5 * (second.x - first.x)) * shortLayout.spaceDp,
        },
      ],
    });
  });

  it('hides the playhead during the count-in', async () => {
    await renderStaff({ playheadTick: makeMutable(-12) });

    expect(screen.getByTestId('playhead')).toHaveAnimatedStyle({ opacity: 0 });
  });

  it('fills the credit meter', async () => {
    const creditFraction = makeMutable(0);
    await renderStaff({ highlightedEventIndex: 0, creditFraction });

    creditFraction.value = 0.6;
    await advanceTime();

    expect(screen.getByTestId('credit-meter')).toHaveAnimatedStyle({
      transform: [{ scaleX: 0.6 }],
    });
  });
});

describe('presses', () => {
  it('reports the pressed event', async () => {
    const onPressEvent = jest.fn();
    await renderStaff({ onPressEvent });

    await press('B4, valves 2');

    expect(onPressEvent.mock.calls).toEqual([[3]]);
  });

  it('ignores a swipe that ends on a note', async () => {
    const onPressEvent = jest.fn();
    await renderStaff({ onPressEvent });

    touch(screen.getByRole('button', { name: 'B4, valves 2' }), {
      travelDp: 50,
    });

    expect(onPressEvent).not.toHaveBeenCalled();
  });

  it('has no touch responder while playing', async () => {
    await renderStaff({
      music: LONG_MUSIC,
      onPressEvent: jest.fn(),
      isPlaying: true,
    });

    expect(
      screen.root.findAll(node => node.props.onStartShouldSetResponder),
    ).toHaveLength(0);
  });

  it('keeps touches off its lines during play, since they unmount', async () => {
    await renderStaff({ isPlaying: true });

    expect(screen.getByTestId('staff')).toHaveStyle({
      pointerEvents: 'box-only',
    });
  });

  it('reports the pitch of a press on the empty staff, in the key', async () => {
    const onPressPosition = jest.fn();
    await renderStaff({
      music: parseMusic('G4:12', { keyName: 'D major' }),
      onPressPosition,
    });

    touch(screen.getAllByTestId('staff-line')[0], {
      locationY: shortLayout.lines[0].staffTopDp,
    });

    expect(onPressPosition.mock.calls).toEqual([
      [{ pitch: { step: 3, alteration: 1, octave: 5 }, eventIndex: null }],
    ]);
  });

  it('takes presses on the empty staff only after the last event', async () => {
    await renderStaff({ onPressPosition: jest.fn() });

    expect(screen.getAllByTestId('staff-line')[0]).toHaveStyle({
      left:
        shortLayout.marginDp +
        shortLayout.lines[0].notes[3].x * shortLayout.spaceDp,
    });
  });

  it('reports a position for a press on the highlighted note', async () => {
    const onPressPosition = jest.fn();
    await renderStaff({ highlightedEventIndex: 1, onPressPosition });

    touch(screen.getByRole('button', { name: 'G4, valves 0' }), {
      locationY: shortLayout.lines[0].staffTopDp + 4 * shortLayout.spaceDp,
    });

    expect(onPressPosition.mock.calls).toEqual([
      [{ pitch: { step: 2, alteration: 0, octave: 4 }, eventIndex: 1 }],
    ]);
  });
});

describe('scrolling', () => {
  it('has no page buttons when all lines are visible', async () => {
    await renderStaff();

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('turns to the next page', async () => {
    await renderStaff({ music: LONG_MUSIC });

    await press('Next page');

    expect(listVisiblePitches()).toBe('G4 A4 B4 C5');
  });

  it('turns back from the highlighted event', async () => {
    await renderStaff({ music: LONG_MUSIC, highlightedEventIndex: 44 });

    await press('Previous page');

    expect(listVisiblePitches()).toBe('G4 A4 B4 C5');
  });

  it.each([
    ['Previous page', 'onTurnPastStart'],
    ['Next page', 'onTurnPastEnd'],
  ])('passes "%s" at the edge of a window to %s', async (label, propName) => {
    const onTurn = jest.fn();
    await renderStaff({ [propName]: onTurn });

    await press(label);

    expect(onTurn).toHaveBeenCalledTimes(1);
  });

  it('keeps the insertion cursor in view', async () => {
    await renderStaff({ music: LONG_MUSIC, ending: 'open', showsCursor: true });

    expect(screen.getByTestId('insertion-cursor')).toBeOnTheScreen();
  });

  it('returns to the first line when play starts', async () => {
    await renderStaff({ music: LONG_MUSIC });
    await press('Next page');

    screen.rerender(buildStaff({ music: LONG_MUSIC, isPlaying: true }));

    expect(listVisiblePitches()).toBe('C4 D4 E4 F4');
  });

  it('shows the line after the one being played', async () => {
    await renderStaff({
      music: LONG_MUSIC,
      isPlaying: true,
      highlightedEventIndex: 8,
    });

    expect(listVisiblePitches()).toBe('E4 F4 G4 A4');
  });

  it('shows the first line before a loop repeats', async () => {
    await renderStaff({
      music: LONG_MUSIC,
      isPlaying: true,
      isLooping: true,
      highlightedEventIndex: 40,
    });

    expect(listVisiblePitches()).toBe('F5 G5 C4 D4');
  });

  it('shows the last page when a loop stops on its last line', async () => {
    await renderStaff({
      music: LONG_MUSIC,
      isPlaying: true,
      isLooping: true,
      highlightedEventIndex: 40,
    });

    screen.rerender(buildStaff({ music: LONG_MUSIC, isLooping: true }));

    expect(listVisiblePitches()).toBe('D5 E5 F5 G5');
  });

  it('mounts only the lines near the viewport of a 500-measure song', async () => {
    await renderStaff({
      music: parseMusic('G4:48 '.repeat(500)),
      isPlaying: true,
      highlightedEventIndex: 250,
    });

    expect(
      screen.getAllByTestId('staff-row', { includeHiddenElements: true }),
    ).toHaveLength(4);
  });
});
