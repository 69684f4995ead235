import { appendFile, unlink, writeFile } from 'react-native-fs';
import Sound from 'react-native-sound';

import { createAudioOutput } from '@/platform/audioOutput';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-sound', () => ({
  __esModule: true,
  default: Object.assign(jest.fn(), { setCategory: jest.fn() }),
}));

const mockSound = (loadError, sound = {}) =>
  Sound.mockImplementation((_path, _basePath, onLoad) => {
    Promise.resolve().then(() => onLoad(loadError));
    return sound;
  });

const loadPlayer = async () =>
  (await createAudioOutput().createFile('AAAA')).loadPlayer();

beforeEach(() => {
  jest.resetAllMocks();
  unlink.mockResolvedValue(undefined);
});

it('writes only after the files of earlier launches are removed', async () => {
  const calls = [];
  unlink.mockImplementation(async path => {
    await new Promise(resolve => setImmediate(resolve));
    calls.push(`unlink ${path}`);
  });
  writeFile.mockImplementation(async path => calls.push(`write ${path}`));

  await createAudioOutput().createFile('AAAA');

  expect(calls).toEqual(['unlink /cache/audio', 'write /cache/audio/1.wav']);
});

it('treats a missing file as deleted', async () => {
  unlink.mockRejectedValue(new Error('File does not exist'));

  const file = await createAudioOutput().createFile('AAAA');

  await expect(file.delete()).resolves.toBeUndefined();
});

it('appends base64 to a file of its own', async () => {
  const audioOutput = createAudioOutput();
  const [, secondFile] = await Promise.all([
    audioOutput.createFile('AAAA'),
    audioOutput.createFile('AAAA'),
  ]);

  await secondFile.append('BBBB');

  expect(appendFile).toHaveBeenCalledWith(
    '/cache/audio/2.wav',
    'BBBB',
    'base64',
  );
});

it('loads an absolute path with an empty base path', async () => {
  mockSound(null);

  await loadPlayer();

  expect(Sound).toHaveBeenCalledWith(
    '/cache/audio/1.wav',
    '',
    expect.any(Function),
  );
});

it('rejects with an Error when the library reports a plain object', async () => {
  mockSound({ code: -1, message: 'resource not found' });

  await expect(loadPlayer()).rejects.toThrow('resource not found');
});

it('reports the position in milliseconds', async () => {
  mockSound(null, { getCurrentTime: callback => callback(1.25, true) });

  const player = await loadPlayer();

  expect(await player.getPosition()).toEqual({
    positionMs: 1250,
    isPlaying: true,
  });
});

it('selects the playback category without mixing', () => {
  createAudioOutput().setPlaybackCategory();

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
});
