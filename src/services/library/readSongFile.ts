import {
  parseSongFileInSteps,
  type SongFileParseResult,
} from '@/domain/songFile/parseSongFile';
import { SONG_FILE_SIZE_LIMIT_BYTES } from '@/domain/songFile/songFile';
import type { FileHandle } from '@/types/files';
import type { Services } from '@/types/services';
import { yieldToUi } from '@/utils/yieldToUi';

/**
 * Longest stretch of parsing between two progress reports, apart from one song.
 * Each report renders the screen, and only Cancel waits for the next one.
 */
const TIME_SLICE_MS = 100;

type ReadOptions = {
  onProgress: (fraction: number) => void;
  isCancelled: () => boolean;
};

/** Resolves to `null` when cancelled. Rejects on an I/O error. */
export const readSongFile = async (
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  file: FileHandle,
  { onProgress, isCancelled }: ReadOptions,
): Promise<SongFileParseResult | null> => {
  const read = await files.readTextFile(file, SONG_FILE_SIZE_LIMIT_BYTES);
  if (read.status !== 'read') {
    return { problem: { code: read.status } };
  }

  const steps = parseSongFileInSteps(read.text);
  let sliceStartMs = clock.getMonotonicMs();
  while (!isCancelled()) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await yieldToUi();
      sliceStartMs = clock.getMonotonicMs();
    }
  }
  return null;
};
