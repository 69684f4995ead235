import { useState } from 'react';

import type { AttemptRewards } from '@/services/history/historyRepository';
import {
  buildAttempt,
  type CompletedPass,
} from '@/services/practice/completedPass';
import { useHistory } from '@/store/HistoryContext';
import { useRetryableSave } from '@/store/SaveFailureContext';

type PassSaver = {
  savePass: (pass: CompletedPass) => void;
  /** Everything that the saved ones among `passes` earned. */
  collectRewards: (passes: readonly CompletedPass[]) => AttemptRewards;
};

/** Saves a pass as an attempt of `songId`. A drill (`null`) updates only the note accuracy. */
export const useSavePass = (songId: string | null): PassSaver => {
  const { recordAttempt, recordNoteOutcomes } = useHistory();
  const runSave = useRetryableSave();
  const [rewardsByPassId, setRewardsByPassId] = useState<
    Partial<Record<string, AttemptRewards>>
  >({});

  const savePass = (pass: CompletedPass): void => {
    const { noteOutcomes } = pass.review;
    if (songId === null) {
      runSave(() => recordNoteOutcomes(noteOutcomes));
      return;
    }
    const attempt = buildAttempt(songId, pass);
    runSave(async () => {
      const rewards = await recordAttempt(attempt, noteOutcomes);
      setRewardsByPassId(earlier => ({ ...earlier, [pass.id]: rewards }));
    });
  };

  const collectRewards = (passes: readonly CompletedPass[]): AttemptRewards => {
    const rewards = passes.flatMap(pass => rewardsByPassId[pass.id] ?? []);
    return {
      isNewBest: rewards.some(reward => reward.isNewBest),
      unlockedBadgeIds: rewards.flatMap(reward => reward.unlockedBadgeIds),
    };
  };

  return { savePass, collectRewards };
};
