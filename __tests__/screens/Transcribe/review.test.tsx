import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  readLibraryIndex,
  readSong,
} from '@/services/library/libraryRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import { saveWithTitle } from '../../support/editor';
import { advanceTime, press } from '../../support/renderApp';
import { recordNotes, reviewNotes } from '../../support/transcribe';

const saveAs = async title => {
  await press('Save song');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Title'), title),
  );
  await press('Save');
};

const readSavedSong = ({ storage }) =>
  createRecordStore(storage).runTransaction(async transaction => {
    const { songs } = await readLibraryIndex(transaction);
    return (await readSong(transaction, songs[0].id)).value;
  });

const listNotes = song =>
  song.measures.flatMap(({ notes }) =>
    notes.map(note => [note.midi, note.startBeat, note.durationBeats]),
  );

it('saves the played notes and rests from beat zero', async () => {
  const services = await reviewNotes([58, 58, null, 65]);

  await saveAs('Call');

  const song = await readSavedSong(services);
  expect(song).toMatchObject({
    title: 'Call',
    source: 'transcribed',
    tempoBpm: 80,
  });
  expect(listNotes(song)).toEqual([
    [58, 0, 1],
    [58, 1, 1],
    [null, 2, 1],
    [65, 3, 1],
  ]);
});

it('returns to the Song list after saving', async () => {
  await reviewNotes([58]);

  await saveAs('Call');

  expect(screen.getByRole('button', { name: /^Call,/ })).toBeOnTheScreen();
});

it('saves a discarded note as a rest', async () => {
  const services = await reviewNotes([58, 60, 62]);

  await press(/^D4/);
  await saveAs('Call');

  expect(listNotes(await readSavedSong(services))[1]).toEqual([null, 1, 1]);
});

it('restores a discarded note', async () => {
  await reviewNotes([58, 60]);
  await press(/^D4/);

  await press(/^D4.*discarded/);

  expect(screen.getByText('2 notes kept')).toBeOnTheScreen();
});

it('cannot save once every note is discarded', async () => {
  await reviewNotes([58]);

  await press(/^C4/);

  expect(screen.getByRole('button', { name: 'Save song' })).toBeDisabled();
});

it('asks for a missing title', async () => {
  await reviewNotes([58]);

  await saveAs(' ');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

it('keeps the take and its title after a failed write', async () => {
  const { storage } = await reviewNotes([58]);
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await saveAs('Call');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call');
});

it('applies the suggested key', async () => {
  await reviewNotes([60, 64, 67, 72]);

  await press(/Sounds like D major/);

  expect(screen.getByLabelText(/^F♯4/)).toBeOnTheScreen();
  expect(screen.getByText('D major')).toBeOnTheScreen();
});

it('highlights each note during playback', async () => {
  await reviewNotes([58, 60]);

  await press('Play');
  await advanceTime(1200);

  expect(screen.getByLabelText(/^Current note D4/)).toBeOnTheScreen();
});

it('asks before leaving a recording that has notes', async () => {
  await recordNotes([58]);

  await press('Back');
  await press('Keep reviewing');

  expect(screen.getByText('1 note kept')).toBeOnTheScreen();
});

it('leaves once the take is discarded', async () => {
  await reviewNotes([58]);

  await press('Back');
  await press('Discard take');

  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
});

it('returns to the setup to record again', async () => {
  await reviewNotes([58]);

  await press('Record again');
  await press('Discard take');

  expect(screen.getByText('Start recording')).toBeOnTheScreen();
});

it('continues in the editor with the kept notes', async () => {
  const services = await reviewNotes([58, 60]);
  await press(/^D4/);

  await press('Open in editor');
  await saveWithTitle('Call');

  expect(listNotes(await readSavedSong(services))).toEqual([[58, 0, 1]]);
});
