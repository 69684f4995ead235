import AudioRecord from 'react-native-audio-record';
import { check, PERMISSIONS } from 'react-native-permissions';

import { createMicrophone } from '@/platform/microphone';
import { createMicrophonePermission } from '@/platform/microphonePermission';

jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  on: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const removeListener = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AudioRecord.on.mockReturnValue({ remove: removeListener });
  AudioRecord.stop.mockResolvedValue(undefined);
});

it('decodes a chunk as signed little-endian samples', async () => {
  const onSamples = jest.fn();
  await createMicrophone().start(onSamples);

  const [[, emitData]] = AudioRecord.on.mock.calls;
  emitData(Buffer.from([1, 0, 255, 255, 0, 128]).toString('base64'));

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -1, -32_768));
});

it('removes its listener on stop', async () => {
  const microphone = createMicrophone();
  await microphone.start(jest.fn());

  await microphone.stop();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

it('does not stop an idle recorder', async () => {
  await createMicrophone().stop();

  expect(AudioRecord.stop).not.toHaveBeenCalled();
});

it('starts again once a stop that never settles times out', async () => {
  AudioRecord.stop.mockReturnValue(new Promise(() => undefined));
  const microphone = createMicrophone();
  await microphone.start(jest.fn());

  microphone.stop();
  microphone.start(jest.fn());
  await jest.advanceTimersByTimeAsync(999);
  const startCountBeforeTimeout = AudioRecord.start.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect(startCountBeforeTimeout).toBe(1);
  expect(AudioRecord.start).toHaveBeenCalledTimes(2);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports the permission status %s as %s', async (status, expectedStatus) => {
  check.mockResolvedValue(status);

  expect(await createMicrophonePermission().check()).toBe(expectedStatus);
  expect(check).toHaveBeenCalledWith(PERMISSIONS.IOS.MICROPHONE);
});
