import {
  createContext,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { deriveSongStats } from '@/domain/progress/songTotals';
import { getCurrentStreakDays } from '@/domain/progress/streaks';
import {
  readHistorySummary,
  saveAttempt,
  saveNoteOutcomes,
  type AttemptRewards,
  type HistorySummary,
} from '@/services/history/historyRepository';
import type { RecordStore } from '@/services/storage/recordStore';
import type { Attempt, NoteOutcome, SongStats } from '@/types/attempt';

import { useStorage, useStoredState } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';
import { useToday } from './useToday';

/** Each has a stable identity, and rejects when storage fails. */
type HistoryActions = {
  /** Idempotent by `attempt.id`, so a retry is safe. */
  recordAttempt: (
    attempt: Attempt,
    noteOutcomes: readonly NoteOutcome[],
  ) => Promise<AttemptRewards>;
  /** For drills, which are not attempts. */
  recordNoteOutcomes: (noteOutcomes: readonly NoteOutcome[]) => Promise<void>;
  /** Call after a transaction that used `removeSongHistory`. */
  refreshHistory: () => Promise<void>;
};

type HistoryValue = HistorySummary &
  HistoryActions & {
    /** `null` for a song without attempts. */
    getSongStats: (songId: string) => SongStats | null;
    latestAttempt: Attempt | null;
    currentStreakDays: number;
    /** The local date. */
    today: string;
  };

const HistoryContext = createContext<HistoryValue | null>(null);

/** A transaction orders the read among the writes, so it never returns stale totals. */
const loadSummary = (recordStore: RecordStore): Promise<HistorySummary> =>
  recordStore.runTransaction(readHistorySummary);

export const HistoryProvider = ({ children }: PropsWithChildren): ReactNode => {
  const { recordStore } = useStorage();
  const [summary, setSummary] = useStoredState(loadSummary);
  const today = useToday();

  const actions = useMemo<HistoryActions>(
    () => ({
      recordAttempt: async (attempt, noteOutcomes) => {
        const saved = await recordStore.runTransaction(transaction =>
          saveAttempt(transaction, attempt, noteOutcomes),
        );
        setSummary(saved.summary);
        return saved.rewards;
      },
      recordNoteOutcomes: async noteOutcomes =>
        setSummary(
          await recordStore.runTransaction(transaction =>
            saveNoteOutcomes(transaction, noteOutcomes),
          ),
        ),
      refreshHistory: async () => setSummary(await loadSummary(recordStore)),
    }),
    [recordStore, setSummary],
  );

  const value = useMemo<HistoryValue | undefined>(
    () =>
      summary && {
        ...summary,
        ...actions,
        getSongStats: songId => {
          const songTotals = summary.totals.songs[songId];
          return songTotals ? deriveSongStats(songTotals) : null;
        },
        latestAttempt: summary.totals.latestAttempt,
        currentStreakDays: getCurrentStreakDays(summary.totals.streaks, today),
        today,
      },
    [summary, actions, today],
  );

  return value ? (
    <HistoryContext value={value}>{children}</HistoryContext>
  ) : null;
};

export const useHistory = (): HistoryValue =>
  useRequiredContext(HistoryContext, 'HistoryProvider');
