import type { SongContent } from '@/types/song';

import { SONG_FILE_FORMAT_VERSION, type SongFile } from './songFile';

const BEAT_DECIMAL_COUNT = 4;

const roundBeats = (beats: number): number =>
  Number(beats.toFixed(BEAT_DECIMAL_COUNT));

/** Lists each key, so that ids and other local data never reach a file. */
const convertToFileSong = (song: SongContent): object => ({
  title: song.title,
  concertKey: song.concertKey,
  mode: song.mode,
  tempoBpm: song.tempoBpm,
  timeSig: song.timeSig,
  defaultTranspose:
    song.openingKey === 'fixed' ? song.defaultTranspose : undefined,
  measures: song.measures.map(({ chord, notes }, index) => ({
    index,
    chord,
    notes: notes.map(({ midi, startBeat, durationBeats, accidental }) => ({
      midi,
      startBeat: roundBeats(startBeat),
      durationBeats: roundBeats(durationBeats),
      accidental,
    })),
  })),
});

export const serializeSongFile = ({ libraryName, songs }: SongFile): string =>
  JSON.stringify({
    formatVersion: SONG_FILE_FORMAT_VERSION,
    ...(libraryName === null
      ? convertToFileSong(songs[0])
      : { name: libraryName, songs: songs.map(convertToFileSong) }),
  });

/** Equal for two normalized songs exactly when their files would be equal. */
export const getContentKey = (song: SongContent): string =>
  JSON.stringify(convertToFileSong(song));
