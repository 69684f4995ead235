import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import Sound from 'react-native-sound';

import type { AudioFile, AudioOutput, AudioPlayer } from '@/types/audioOutput';

const AUDIO_DIRECTORY = `${CachesDirectoryPath}/audio`;

/** `unlink` rejects for a missing path, and the system may empty the cache at any time. */
const removePath = (path: string): Promise<void> =>
  unlink(path).catch(() => undefined);

const createPlayer = (sound: Sound): AudioPlayer => ({
  play: () => {
    sound.play();
  },
  getPosition: () =>
    new Promise(resolve =>
      // The library's type omits the second argument, which both platforms pass.
      sound.getCurrentTime((seconds: number, isPlaying?: boolean) =>
        resolve({ positionMs: seconds * 1000, isPlaying: Boolean(isPlaying) }),
      ),
    ),
  release: () => {
    sound.release();
  },
});

const loadPlayer = (path: string): Promise<AudioPlayer> =>
  new Promise((resolve, reject) => {
    // The two-argument constructor prefixes the path with the callback's source text.
    const sound: Sound = new Sound(path, '', error =>
      error
        ? reject(new Error(`Failed to load ${path}: ${JSON.stringify(error)}`))
        : resolve(createPlayer(sound)),
    );
  });

export const createAudioOutput = (): AudioOutput => {
  const staleFileRemoval = removePath(AUDIO_DIRECTORY);
  let fileCount = 0;

  const createFile = async (headerBase64: string): Promise<AudioFile> => {
    fileCount += 1;
    const path = `${AUDIO_DIRECTORY}/${fileCount}.wav`;
    await staleFileRemoval;
    await mkdir(AUDIO_DIRECTORY);
    await writeFile(path, headerBase64, 'base64');
    return {
      append: base64 => appendFile(path, base64, 'base64'),
      loadPlayer: () => loadPlayer(path),
      delete: () => removePath(path),
    };
  };

  return {
    createFile,
    setPlaybackCategory: () => Sound.setCategory('Playback', false),
  };
};
