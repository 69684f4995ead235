import type { EncodedChunk } from '@/domain/synthesis/audioProgram';
import { encodeWavHeader } from '@/domain/synthesis/wav';
import type { AudioFile, AudioOutput } from '@/types/audioOutput';

export type WavWrite = {
  /** Rejects after a failed write or `discard`, and leaves no partial file. */
  file: Promise<AudioFile>;
  /** Cancels the write, or deletes the finished file. */
  discard(): void;
};

/**
 * Streams `chunks` into a new file. Each append returns to the event loop, so
 * input is handled while a long song renders.
 */
export const writeWavFile = (
  audioOutput: AudioOutput,
  chunks: Iterable<EncodedChunk>,
  sampleCount: number,
  onProgress?: (fraction: number) => void,
): WavWrite => {
  let isDiscarded = false;

  const writeChunks = async (): Promise<AudioFile> => {
    const file = await audioOutput.createFile(encodeWavHeader(sampleCount));
    try {
      let writtenCount = 0;
      for (const chunk of chunks) {
        await file.append(chunk.base64);
        writtenCount += chunk.sampleCount;
        if (isDiscarded) {
          throw new Error(
            `WAV write discarded at sample ${writtenCount} of ${sampleCount}`,
          );
        }
        onProgress?.(writtenCount / sampleCount);
      }
      return file;
    } catch (error) {
      await file.delete();
      throw error;
    }
  };

  const file = writeChunks();
  // A preloaded file may never be awaited, and its failure matters only if it is.
  const settledFile = file.catch(() => null);
  return {
    file,
    discard: () => {
      isDiscarded = true;
      settledFile.then(writtenFile => writtenFile?.delete());
    },
  };
};
