import { Linking } from 'react-native';
import { pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { createFiles } from '@/platform/files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/var/Documents',
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('uuid', () => ({ v4: () => 'id' }));

const SIZE_LIMIT_BYTES = 100;

const NON_ASCII_TEXT = 'Étude 100% F♯ 練習 🎺';

const encodeBase64 = content => Buffer.from(content).toString('base64');

const readUri = (uri = 'content://mail/1', sizeBytes = null) =>
  createFiles().readTextFile({ uri, sizeBytes }, SIZE_LIMIT_BYTES);

beforeEach(() => {
  jest.clearAllMocks();
  RNFS.stat.mockResolvedValue({ size: 2 });
  RNFS.readFile.mockResolvedValue(encodeBase64('{}'));
  RNFS.unlink.mockRejectedValue({ code: 'ENOENT' });
});

describe('pickFile', () => {
  it('offers files of every type', async () => {
    pick.mockResolvedValue([{ uri: 'content://a', size: null }]);

    const file = await createFiles().pickFile();

    expect(pick).toHaveBeenCalledWith({ type: '*/*' });
    expect(file).toEqual({ uri: 'content://a', sizeBytes: null });
  });

  it('resolves to null when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await createFiles().pickFile()).toBeNull();
  });
});

describe('readTextFile', () => {
  it('reads a content URI through a copy, which it removes', async () => {
    expect(await readUri()).toEqual({ status: 'read', text: '{}' });

    expect(RNFS.stat).toHaveBeenCalledWith('/cache/transfers/id/copy');
    expect(RNFS.unlink).toHaveBeenLastCalledWith('/cache/transfers/id');
  });

  it('percent-decodes a file URI', async () => {
    await readUri('file:///tmp/My%20song.json');

    expect(RNFS.copyFile.mock.calls[0][0]).toBe('/tmp/My song.json');
  });

  it('removes the copy that iOS leaves in the Inbox', async () => {
    await readUri('file:///private/var/Documents/Inbox/a.json');

    expect(RNFS.unlink).toHaveBeenCalledWith(
      '/private/var/Documents/Inbox/a.json',
    );
  });

  it('never removes a file outside the Inbox', async () => {
    await readUri('file:///shared/a.json');

    expect(RNFS.unlink).not.toHaveBeenCalledWith('/shared/a.json');
  });

  it('does not copy a file whose reported size reaches the limit', async () => {
    expect(await readUri('content://a', 100)).toEqual({ status: 'tooLarge' });

    expect(RNFS.copyFile).not.toHaveBeenCalled();
  });

  it('does not read a file whose measured size reaches the limit', async () => {
    RNFS.stat.mockResolvedValue({ size: 100 });

    expect(await readUri()).toEqual({ status: 'tooLarge' });

    expect(RNFS.readFile).not.toHaveBeenCalled();
  });

  it('decodes UTF-8', async () => {
    RNFS.readFile.mockResolvedValue(encodeBase64(NON_ASCII_TEXT));

    expect(await readUri()).toEqual({ status: 'read', text: NON_ASCII_TEXT });
  });

  it('reports invalid bytes as notUtf8', async () => {
    RNFS.readFile.mockResolvedValue(encodeBase64([0x7b, 0xe9, 0x7d]));

    expect(await readUri()).toEqual({ status: 'notUtf8' });
  });

  it('rejects on a native error', async () => {
    RNFS.readFile.mockRejectedValue({ code: 'EIO' });

    await expect(readUri()).rejects.toEqual({ code: 'EIO' });
  });
});

describe('shareJsonFile', () => {
  it('shares a typed file URL from the cache and tolerates cancelling', async () => {
    await createFiles().shareJsonFile('My song.json', '{}');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/transfers/id/My%20song.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('writes UTF-8', async () => {
    await createFiles().shareJsonFile('a.json', NON_ASCII_TEXT);

    expect(RNFS.writeFile).toHaveBeenCalledWith(
      '/cache/transfers/id/a.json',
      encodeBase64(NON_ASCII_TEXT),
      'base64',
    );
  });

  it('removes shared files only at launch', async () => {
    await createFiles().shareJsonFile('a.json', '{}');

    expect(RNFS.unlink.mock.calls).toEqual([['/cache/transfers']]);
  });
});

describe('subscribeToIncomingFiles', () => {
  it('reports the launch file of each Android activity', async () => {
    Linking.getInitialURL
      .mockResolvedValueOnce('content://mail/1')
      .mockResolvedValueOnce('content://mail/2');
    const files = createFiles();
    const listener = jest.fn();

    files.subscribeToIncomingFiles(listener);
    files.subscribeToIncomingFiles(listener);
    await Promise.resolve();

    expect(listener.mock.calls.map(([{ uri }]) => uri)).toEqual([
      'content://mail/1',
      'content://mail/2',
    ]);
  });

  it('reports file URLs and ignores other links', () => {
    Linking.getInitialURL.mockResolvedValue(null);
    const listener = jest.fn();
    createFiles().subscribeToIncomingFiles(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'trivalve://settings' });
    emitUrl({ url: 'file:///a.json' });

    expect(listener.mock.calls).toEqual([
      [{ uri: 'file:///a.json', sizeBytes: null }],
    ]);
  });
});
