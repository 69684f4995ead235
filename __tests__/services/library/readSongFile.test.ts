import { readSongFile } from '@/services/library/readSongFile';

import { FakeFiles } from '../../../dev/fakes/FakeFiles';
import { buildFileLibrary } from '../../support/songFiles';

/** Reads two songs on a clock so slow that each one ends a time slice. */
const readSlowly = async options => {
  const files = new FakeFiles();
  files.pickedContent = JSON.stringify(
    buildFileLibrary('Warmups', ['One', 'Two']),
  );
  let nowMs = 0;
  const clock = { getMonotonicMs: () => (nowMs += 100) };
  return readSongFile({ files, clock }, await files.pickFile(), options);
};

it('reports progress after each time slice', async () => {
  const onProgress = jest.fn();

  await readSlowly({ onProgress, isCancelled: () => false });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('resolves to null once it is cancelled', async () => {
  const onProgress = jest.fn();

  const result = await readSlowly({
    onProgress,
    isCancelled: () => onProgress.mock.calls.length > 0,
  });

  expect(result).toBeNull();
});
