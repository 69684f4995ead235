import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchEditor, listStaffNotes, pressKeys } from '../../support/editor';
import {
  chooseAction,
  importFile,
  launchWithTier,
  pressRow,
} from '../../support/library';
import {
  advanceTime,
  LANDSCAPE,
  press,
  renderApp,
  resizeWindow,
} from '../../support/renderApp';
import { buildFileNote, buildFileSong } from '../../support/songFiles';

const touchElement = async (element, locationY) => {
  const event = { nativeEvent: { pageX: 0, pageY: 0, locationY } };
  await act(async () => {
    fireEvent(element, 'pressIn', event);
    fireEvent.press(element, event);
  });
  await advanceTime();
};

const openLongSong = async () => {
  const services = await launchWithTier('standard');
  const measures = Array.from({ length: 40 }, (_, index) => ({
    notes: [buildFileNote(index < 12 ? 58 : 65, 0, 3)],
  }));
  await importFile(services, buildFileSong({ measures }));
  await chooseAction('First steps', 'Edit');
  await advanceTime();
};

describe('note entry', () => {
  it('sounds an entered note', async () => {
    const { audioOutput } = await launchEditor();

    await press('G');

    expect(audioOutput.startedPlayers).toHaveLength(1);
  });

  it('applies an accidental to the note just entered', async () => {
    await launchEditor();

    await pressKeys('G', 'F', 'Sharp');

    expect(listStaffNotes()).toEqual(['G4', 'F♯4']);
  });

  it('refuses an octave outside the range and names the pitch', async () => {
    await launchEditor();

    await pressKeys('C', 'Octave down');

    expect(screen.getByText('C3 is out of range')).toBeOnTheScreen();
    expect(listStaffNotes()).toEqual(['C4']);
  });

  it('appends the pitch of the touched line or space', async () => {
    await launchEditor();

    await touchElement(screen.getAllByTestId('staff-line').at(-1), 60);
    await touchElement(screen.getAllByTestId('staff-line').at(-1), 44);

    expect(listStaffNotes()).toEqual(['A4', 'E5']);
  });

  it('changes a note that is selected on the staff', async () => {
    await launchEditor();
    await pressKeys('C', 'D', 'E');

    await pressKeys(/^D4, valves/, 'F');

    expect(listStaffNotes()).toEqual(['C4', 'F4', 'E4']);
  });

  it('inserts a note before the selected one', async () => {
    await launchEditor();
    await pressKeys('C', 'E');

    await pressKeys('Previous note', /^Insert/, 'D');

    expect(listStaffNotes()).toEqual(['C4', 'D4', 'E4']);
  });

  it('undoes and redoes a deletion', async () => {
    await launchEditor();
    await pressKeys('C', 'D', 'Delete note');

    await press('Undo');
    const notesAfterUndo = listStaffNotes();
    await press('Redo');

    expect(notesAfterUndo).toEqual(['C4', 'D4']);
    expect(listStaffNotes()).toEqual(['C4']);
  });

  it('names the keys by the key signature', async () => {
    await launchEditor();

    await press('C major');
    await press('D major', 'radio');

    expect(screen.getByRole('button', { name: 'F♯' })).toBeOnTheScreen();
  });

  it('names the keys in the note-name style', async () => {
    const services = await launchEditor();
    screen.unmount();
    await renderApp({ services, settings: { noteNames: 'solfege' } });
    await pressRow('Warmups');

    await pressKeys('New song', 'Sol');

    expect(listStaffNotes()).toEqual(['Sol4']);
  });

  it('keeps the notes when the phone rotates', async () => {
    await launchEditor();
    await pressKeys('C', 'D');

    await resizeWindow(LANDSCAPE);

    expect(listStaffNotes()).toEqual(['C4', 'D4']);
  });
});

describe('measures', () => {
  it('adds a measure of rest', async () => {
    await launchEditor();
    await pressKeys('Whole note', 'C', 'D', 'Go to the start');

    await pressKeys(/Measure actions$/, 'Add a measure after');

    expect(listStaffNotes()).toEqual(['C4', 'Rest', 'D4']);
  });

  it('removes the measure of the selected note', async () => {
    await launchEditor();
    await pressKeys('Half note', 'C', 'D', 'E', 'Go to the start');

    await pressKeys(/Measure actions$/, 'Remove this measure');

    expect(listStaffNotes()).toEqual(['E4']);
  });

  it('does not offer to remove the empty measure of the cursor', async () => {
    await launchEditor();

    await pressKeys('Whole note', 'C', /Measure actions$/);

    expect(screen.getByText('Measure 2')).toBeOnTheScreen();
    expect(screen.queryByText('Remove this measure')).toBeNull();
  });

  it('starts a song with a pickup on its last beat', async () => {
    await launchEditor();

    await press('Song details');
    await press('Quarter note', 'radio');
    await press('Done');

    expect(screen.getByText('Measure 1 · beat 4')).toBeOnTheScreen();
  });

  it('renders no string outside a Text in the chord picker', async () => {
    await launchEditor();

    await press('Add chord');

    const viewsWithStrings = screen.UNSAFE_root.findAll(
      ({ type, children }) =>
        type === 'View' && children.some(child => typeof child === 'string'),
    );
    expect(viewsWithStrings.length).toBe(0);
  });

  it('sets a chord by its written name', async () => {
    await launchEditor();

    await press('Add chord');
    await press('A', 'radio');
    await press('Am7', 'radio');
    await press('Done');

    expect(screen.getByText('Chord: Am7')).toBeOnTheScreen();
  });

  it('goes to a measure by its number', async () => {
    await openLongSong();
    await pressKeys(/Measure actions$/, 'Go to measure');

    fireEvent.changeText(screen.getByLabelText('Measure number'), '30');
    await press('Go');

    expect(screen.getByText('Measure 30 · beat 1')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Selected note G4/)).toBeOnTheScreen();
  });

  it('states the valid measure numbers for one past the end', async () => {
    await openLongSong();
    await pressKeys(/Measure actions$/, 'Go to measure');

    fireEvent.changeText(screen.getByLabelText('Measure number'), '99');
    await press('Go');

    expect(screen.getByText('Enter a number from 1 to 41.')).toBeOnTheScreen();
  });

  it('pages beyond the engraved measures of a long song', async () => {
    await openLongSong();

    await pressKeys('Next page', 'Next page');

    expect(listStaffNotes()).toContain('G4');
  });
});

describe('playback', () => {
  it('highlights the audible note', async () => {
    await launchEditor();
    await pressKeys('Whole note', 'C', 'D');

    await press('Play');
    await advanceTime(1000);
    await advanceTime(3000);

    expect(screen.getByLabelText(/^Current note D4/)).toBeOnTheScreen();
  });

  it('starts at the measure of the selected note', async () => {
    await launchEditor();
    await pressKeys('Whole note', 'C', 'D', 'Previous note');

    await press('Play');
    await advanceTime(1000);
    await advanceTime();

    expect(screen.getByLabelText(/^Current note D4/)).toBeOnTheScreen();
  });

  it('shows progress while the audio is prepared', async () => {
    const { audioOutput } = await launchEditor();
    await press('C');
    audioOutput.writeDelayMs = 2000;

    await press('Play');
    await advanceTime(600);

    expect(screen.getByText(/^Preparing…/)).toBeOnTheScreen();
  });

  it('stops at an edit', async () => {
    await launchEditor();
    await pressKeys('Whole note', 'C', 'Play');

    await press('Add rest');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});
