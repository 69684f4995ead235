import { BackHandler } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  launchEditor,
  listStaffNotes,
  pressKeys,
  saveWithTitle,
  typeTitle,
} from '../../support/editor';
import { chooseAction, pressRow, queryRow } from '../../support/library';
import {
  advanceTime,
  emitAppState,
  press,
  restartApp,
} from '../../support/renderApp';

const AUTOSAVE_WAIT_MS = 1000;
const DRAFT_OFFER = 'Continue where you left off?';

const listStoredValues = ({ storage }, prefix) =>
  [...storage.entries]
    .filter(([key]) => key.startsWith(prefix))
    .map(([, text]) => JSON.parse(text).value);

const reopenNewSong = async services => {
  await restartApp(services);
  await pressRow('Warmups');
  await press('New song');
};

const editSong = async title => {
  await chooseAction(title, 'Edit');
  await advanceTime();
};

describe('saving', () => {
  it('takes one tap per note for eight measures of a scale', async () => {
    const services = await launchEditor();
    const scale = [...'CDEFGABCCBAGFEDC'];
    const concertMidis = [58, 60, 62, 63, 65, 67, 69, 70];
    const upAndDown = [...concertMidis, ...[...concertMidis].reverse()];

    for (const name of [...scale, ...scale]) {
      await act(async () => fireEvent.press(screen.getByLabelText(name)));
    }
    await saveWithTitle('Scale');

    const [{ measures }] = listStoredValues(services, 'song/');
    expect(measures).toHaveLength(8);
    expect(
      measures.flatMap(({ notes }) => notes.map(({ midi }) => midi)),
    ).toEqual([...upAndDown, ...upAndDown]);
  });

  it('returns to the song list, which shows the song', async () => {
    await launchEditor();
    await press('C');

    await saveWithTitle('Long tones');

    expect(queryRow('Long tones')).toBeOnTheScreen();
  });

  it('stores one song for a double tap', async () => {
    const services = await launchEditor();
    await pressKeys('C', 'Save');
    await typeTitle('Long tones');

    const button = screen.getByRole('button', { name: 'Save song' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(listStoredValues(services, 'song/')).toHaveLength(1);
  });

  it('replaces an edited song', async () => {
    const services = await launchEditor();
    await press('C');
    await saveWithTitle('Long tones');
    await editSong('Long tones');

    await pressKeys('E', 'Save');

    expect(listStoredValues(services, 'song/')).toMatchObject([
      { title: 'Long tones', measures: [{ notes: [{ midi: 62 }] }] },
    ]);
  });

  it.each([
    ['Open in easiest key', -2],
    ['Open as written', 0],
  ])('stores "%s" for D major as transposition %i', async (label, expected) => {
    const services = await launchEditor();
    await press('C major');
    await press('D major', 'radio');
    await pressKeys('D', 'Song details');

    await press(label, 'radio');
    await press('Done');
    await saveWithTitle('Study');

    const [song] = listStoredValues(services, 'song/');
    expect(song.defaultTranspose).toBe(expected);
  });

  it('asks again for a blank title', async () => {
    await launchEditor();
    await press('C');

    await saveWithTitle('  ');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  it('names and selects the measure with an invalid rhythm', async () => {
    await launchEditor();
    await pressKeys('Whole note', 'C', 'Triplet', 'D', 'Whole note');
    await pressKeys('Eighth note', 'E', 'Whole note', 'F');

    await saveWithTitle('Study');

    expect(screen.getByText(/^Measure 2: /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Selected note D4/)).toBeOnTheScreen();
  });

  it('reports a failed write and stays in the editor', async () => {
    const { storage } = await launchEditor();
    await press('C');
    storage.remainingWriteCount = 0;

    await saveWithTitle('Study');
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(screen.getByText("Couldn't save the song")).toBeOnTheScreen();
    expect(listStaffNotes()).toEqual(['C4']);
  });

  it('saves on a second try after a failed write', async () => {
    const { storage } = await launchEditor();
    await press('C');
    storage.remainingWriteCount = 0;
    await saveWithTitle('Study');

    storage.remainingWriteCount = Infinity;
    await press('Save');

    expect(queryRow('Study')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks nothing when every change was undone', async () => {
    await launchEditor();

    await pressKeys('C', 'Undo', 'Back');

    expect(screen.getByRole('heading', { name: 'Warmups' })).toBeOnTheScreen();
  });

  it('keeps the notes when the user stays', async () => {
    await launchEditor();

    await pressKeys('C', 'Back', 'Keep editing');

    expect(listStaffNotes()).toEqual(['C4']);
  });

  it('asks on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchEditor();
    await press('C');

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  it('saves from the question', async () => {
    const services = await launchEditor();
    await press('C');
    await saveWithTitle('Study');
    await editSong('Study');

    await pressKeys('E', 'Back', 'Save song');

    const [{ measures }] = listStoredValues(services, 'song/');
    expect(measures[0].notes[0].midi).toBe(62);
    expect(queryRow('Study')).toBeOnTheScreen();
  });

  it('removes the draft when the user discards the changes', async () => {
    const services = await launchEditor();
    await press('C');
    await advanceTime(AUTOSAVE_WAIT_MS);

    await pressKeys('Back', 'Discard changes');
    await advanceTime(AUTOSAVE_WAIT_MS);

    expect(screen.getByRole('heading', { name: 'Warmups' })).toBeOnTheScreen();
    expect(listStoredValues(services, 'draft/')).toEqual([]);
  });
});

describe('drafts', () => {
  it('restores a new song after the app is killed', async () => {
    const services = await launchEditor();
    await pressKeys('C', 'D');
    await advanceTime(AUTOSAVE_WAIT_MS);

    await reopenNewSong(services);
    await press('Continue editing');

    expect(listStaffNotes()).toEqual(['C4', 'D4']);
  });

  it('restores changes to a stored song after the app is killed', async () => {
    const services = await launchEditor();
    await press('C');
    await saveWithTitle('Study');
    await editSong('Study');
    await press('E');
    await advanceTime(AUTOSAVE_WAIT_MS);

    await restartApp(services);
    await pressRow('Warmups');
    await editSong('Study');
    await press('Continue editing');

    expect(listStaffNotes()).toEqual(['E4']);
  });

  it('stores the draft as soon as the app leaves the foreground', async () => {
    const services = await launchEditor();
    await press('C');

    await emitAppState('background');

    expect(listStoredValues(services, 'draft/')).toHaveLength(1);
  });

  it('starts empty after a draft is discarded', async () => {
    const services = await launchEditor();
    await press('C');
    await advanceTime(AUTOSAVE_WAIT_MS);
    await reopenNewSong(services);

    await press('Discard draft');

    expect(screen.getByText(/^Pick a length/)).toBeOnTheScreen();
    expect(listStoredValues(services, 'draft/')).toEqual([]);
  });

  it('offers no draft of a song that was saved', async () => {
    const services = await launchEditor();
    await press('C');
    await advanceTime(AUTOSAVE_WAIT_MS);
    await saveWithTitle('Study');
    await advanceTime(AUTOSAVE_WAIT_MS);

    await reopenNewSong(services);

    expect(screen.queryByText(DRAFT_OFFER)).toBeNull();
  });

  it('leads from the song list to a draft', async () => {
    const services = await launchEditor();
    await press('C');
    await advanceTime(AUTOSAVE_WAIT_MS);
    await restartApp(services);
    await pressRow('Warmups');

    await press(/^Unsaved changes/);

    expect(screen.getByText(DRAFT_OFFER)).toBeOnTheScreen();
  });

  it('opens after a failed read is retried', async () => {
    const { storage } = await launchEditor();
    await press('C');
    await saveWithTitle('Study');
    storage.failsReads = true;
    await editSong('Study');

    storage.failsReads = false;
    await press('Try again');

    expect(listStaffNotes()).toEqual(['C4']);
  });
});
