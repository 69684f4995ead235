import { Linking } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import type { FileHandle, FileReadResult, Files } from '@/types/files';

declare const atob: (base64: string) => string;
declare const btoa: (binaryText: string) => string;

const FILE_URI_PREFIX = 'file://';
const CONTENT_URI_PREFIX = 'content://';

/** Android's share provider exposes the cache directory but not Documents. */
const TRANSFER_DIRECTORY = `${RNFS.CachesDirectoryPath}/transfers`;

/** Where iOS leaves its copy of each file that is opened in the app. */
const INBOX_DIRECTORY = `${RNFS.DocumentDirectoryPath}/Inbox/`;

/** `unlink` rejects for a missing path, and a leftover temporary file is harmless. */
const removeTemporaryPath = (path: string): Promise<void> =>
  RNFS.unlink(path).catch(() => undefined);

/** react-native-fs accepts `content://` URIs but does not percent-decode `file://` URIs. */
const getSourcePath = (uri: string): string =>
  uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;

// The `utf8` encoding of react-native-fs converts in JavaScript, which blocks
// Hermes for seconds on a large backup. These built-ins run natively.
const encodeUtf8Base64 = (text: string): string =>
  btoa(unescape(encodeURIComponent(text)));

/** Throws unless the bytes are valid UTF-8. */
const decodeUtf8Base64 = (base64: string): string =>
  decodeURIComponent(escape(atob(base64)));

const pickFile = async (): Promise<FileHandle | null> => {
  try {
    // Mail and chat apps can save JSON under another MIME type.
    const [{ uri, size }] = await pick({ type: types.allFiles });
    return { uri, sizeBytes: size };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

const readLocalFile = async (
  path: string,
  sizeLimitBytes: number,
): Promise<FileReadResult> => {
  if ((await RNFS.stat(path)).size >= sizeLimitBytes) {
    return { status: 'tooLarge' };
  }
  const base64 = await RNFS.readFile(path, 'base64');
  try {
    return { status: 'read', text: decodeUtf8Base64(base64) };
  } catch {
    return { status: 'notUtf8' };
  }
};

export const createFiles = (): Files => {
  // A receiving app can read a shared file at any time, so it stays until the next launch.
  const launchCleanup = removeTemporaryPath(TRANSFER_DIRECTORY);

  const createTransferDirectory = async (): Promise<string> => {
    await launchCleanup;
    const directory = `${TRANSFER_DIRECTORY}/${createUuid()}`;
    await RNFS.mkdir(directory);
    return directory;
  };

  return {
    pickFile,

    async readTextFile({ uri, sizeBytes }, sizeLimitBytes) {
      if (sizeBytes !== null && sizeBytes >= sizeLimitBytes) {
        return { status: 'tooLarge' };
      }
      const sourcePath = getSourcePath(uri);
      const directory = await createTransferDirectory();
      // `stat` fails on most `content://` URIs, so a local copy is measured.
      const copyPath = `${directory}/copy`;
      try {
        await RNFS.copyFile(sourcePath, copyPath);
        return await readLocalFile(copyPath, sizeLimitBytes);
      } finally {
        await removeTemporaryPath(directory);
        // iOS can prefix the path with `/private`.
        if (sourcePath.includes(INBOX_DIRECTORY)) {
          await removeTemporaryPath(sourcePath);
        }
      }
    },

    async shareJsonFile(fileName, text) {
      const path = `${await createTransferDirectory()}/${fileName}`;
      await RNFS.writeFile(path, encodeUtf8Base64(text), 'base64');
      await Share.open({
        url: FILE_URI_PREFIX + encodeURI(path),
        type: 'application/json',
        failOnCancel: false,
      });
    },

    subscribeToIncomingFiles(listener) {
      const reportUrl = (url: string | null | undefined): void => {
        if (
          url?.startsWith(FILE_URI_PREFIX) ||
          url?.startsWith(CONTENT_URI_PREFIX)
        ) {
          listener({ uri: url, sizeBytes: null });
        }
      };
      // On Android the JavaScript runtime outlives its activity, and each new
      // activity subscribes with its own launch file. A repeated import adds nothing.
      Linking.getInitialURL().then(reportUrl);
      const subscription = Linking.addEventListener('url', ({ url }) =>
        reportUrl(url),
      );
      return () => subscription.remove();
    },
  };
};
