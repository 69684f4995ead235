import { act, renderHook } from '@testing-library/react-native';

import {
  SaveFailureProvider,
  useRetryableSave,
  useSaveFailures,
} from '@/store/SaveFailureContext';

const createFailingSave = () => jest.fn().mockRejectedValue(new Error('full'));

/** Runs each `[save, valueKey]` in turn. */
const runSaves = async (...calls) => {
  const { result } = renderHook(
    () => ({ runSave: useRetryableSave(), ...useSaveFailures() }),
    { wrapper: SaveFailureProvider },
  );
  for (const call of calls) {
    await act(() => result.current.runSave(...call));
  }
  return result;
};

it.each([
  ['the same valueKey', 'tempo', 'tempo', false],
  ['another valueKey', 'tempo', 'settings', true],
  ['no valueKey', undefined, undefined, true],
])(
  'handles a failure followed by a success with %s',
  async (_case, failedKey, savedKey, expectedHasFailedSaves) => {
    const result = await runSaves(
      [createFailingSave(), failedKey],
      [jest.fn(), savedKey],
    );

    expect(result.current.hasFailedSaves).toBe(expectedHasFailedSaves);
  },
);

it('retries only the latest failed save of a value', async () => {
  const [earlierSave, laterSave] = [createFailingSave(), createFailingSave()];
  const result = await runSaves([earlierSave, 'tempo'], [laterSave, 'tempo']);

  await act(async () => result.current.retryFailedSaves());

  expect(earlierSave).toHaveBeenCalledTimes(1);
  expect(laterSave).toHaveBeenCalledTimes(2);
});
