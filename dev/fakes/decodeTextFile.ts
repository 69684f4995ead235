import type { FileReadResult } from '@/types/files';

/** Decodes as the phone does: invalid UTF-8 is refused and a byte-order mark is kept. */
export const decodeTextFile = (bytes: Uint8Array): FileReadResult => {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    return { status: 'read', text: decoder.decode(bytes) };
  } catch {
    return { status: 'notUtf8' };
  }
};
