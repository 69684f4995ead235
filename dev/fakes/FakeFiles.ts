import type { FileHandle, FileReadResult, Files } from '@/types/files';

import { decodeTextFile } from './decodeTextFile';

type FileContent = string | Uint8Array;

/** An in-memory picker and share sheet. */
export class FakeFiles implements Files {
  /** What the picker returns; `null` cancels it. */
  pickedContent: FileContent | null = null;
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** Makes reading and sharing reject. */
  failsIo = false;

  private readonly bytesByUri = new Map<string, Uint8Array>();
  private readonly listeners = new Set<(file: FileHandle) => void>();

  async pickFile(): Promise<FileHandle | null> {
    return this.pickedContent === null
      ? null
      : this.addFile(this.pickedContent);
  }

  async readTextFile(
    { uri }: FileHandle,
    sizeLimitBytes: number,
  ): Promise<FileReadResult> {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes || this.failsIo) {
      throw new Error(`FakeFiles rejected the read of ${uri}`);
    }
    return bytes.length >= sizeLimitBytes
      ? { status: 'tooLarge' }
      : decodeTextFile(bytes);
  }

  async shareJsonFile(fileName: string, text: string): Promise<void> {
    if (this.failsIo) {
      throw new Error(`FakeFiles rejected the share of ${fileName}`);
    }
    this.sharedFiles.push({ fileName, text });
  }

  subscribeToIncomingFiles(listener: (file: FileHandle) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Acts as a mail or chat app that opens a file in the app. */
  emitIncomingFile(content: FileContent): void {
    const file = this.addFile(content);
    this.listeners.forEach(listener => listener(file));
  }

  private addFile(content: FileContent): FileHandle {
    const uri = `memory:${this.bytesByUri.size}`;
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.bytesByUri.set(uri, bytes);
    return { uri, sizeBytes: bytes.length };
  }
}
