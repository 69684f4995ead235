import type { FileHandle, FileReadResult, Files } from '@/types/files';

import { decodeTextFile } from '../fakes/decodeTextFile';

const createFileHandle = (file: File): FileHandle => ({
  uri: URL.createObjectURL(file),
  sizeBytes: file.size,
});

/** A file chooser, a download, and a drop on the page as the incoming file. */
export class BrowserFiles implements Files {
  pickFile(): Promise<FileHandle | null> {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () =>
        resolve(input.files?.[0] ? createFileHandle(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  }

  async readTextFile(
    { uri }: FileHandle,
    sizeLimitBytes: number,
  ): Promise<FileReadResult> {
    const blob = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    return blob.size >= sizeLimitBytes
      ? { status: 'tooLarge' }
      : decodeTextFile(new Uint8Array(await blob.arrayBuffer()));
  }

  async shareJsonFile(fileName: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    link.download = fileName;
    link.click();
  }

  subscribeToIncomingFiles(listener: (file: FileHandle) => void): () => void {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    addEventListener('dragover', event => event.preventDefault(), options);
    addEventListener(
      'drop',
      event => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) {
          listener(createFileHandle(file));
        }
      },
      options,
    );
    return () => controller.abort();
  }
}
