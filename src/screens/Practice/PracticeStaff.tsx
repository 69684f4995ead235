import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/Panel';
import { Staff } from '@/components/staff/Staff';
import { isWeakNote } from '@/domain/progress/noteAccuracy';
import { useHistory } from '@/store/HistoryContext';
import { useSettings } from '@/store/SettingsContext';
import type { PassReview } from '@/types/scoring';

import type { PracticeSession } from './hooks/usePracticeSession';
import type { SetupControls } from './hooks/usePracticeSetup';
import type { PracticeLayout } from './practiceLayout';
import { SwipeArea } from './SwipeArea';

const LINE_COUNTS = { portrait: 4, landscape: 2 };

type PracticeStaffProps = {
  controls: SetupControls;
  session: PracticeSession;
  layout: PracticeLayout;
  /** The pass whose marks stay on the staff while stopped. */
  review: PassReview | null;
  selectedEventIndex: number | null;
  onPressEvent: (eventIndex: number) => void;
};

export const PracticeStaff = ({
  controls: { setup, passage, sections, music, changeTempo, changeKey },
  session: { isActive, progress, playheadTick, creditFraction },
  layout: { isLandscape, staffSize },
  review,
  selectedEventIndex,
  onPressEvent,
}: PracticeStaffProps): ReactNode => {
  const { fingeringHints, showNoteNames } = useSettings().settings;
  const { noteAccuracy } = useHistory();

  const marks = useMemo(() => {
    const results = isActive
      ? progress.results
      : review?.notes.map(note => note.correct);
    return results?.map(correct => (correct ? 'correct' : 'missed'));
  }, [isActive, progress.results, review]);

  const isFingeringHidden = (eventIndex: number): boolean => {
    const { writtenMidi } = passage.timeline.events[eventIndex];
    const isRevealed =
      marks?.[eventIndex] === 'missed' ||
      (progress.isHintDue && eventIndex === progress.eventIndex) ||
      (fingeringHints === 'missed' &&
        writtenMidi !== null &&
        isWeakNote(noteAccuracy, writtenMidi));
    return !isRevealed;
  };

  const { lastMeasureIndex } = passage.range;
  // A section's pickup lies in the measure before its range, so the count starts from the end.
  const firstMeasureNumber =
    lastMeasureIndex + 2 - passage.music.measures.length;

  return (
    <SwipeArea onHorizontalSwipe={changeTempo} onVerticalSwipe={changeKey}>
      <Panel padded={false} style={styles.panel}>
        <Staff
          music={passage.music}
          expectedSize={staffSize}
          transpose={passage.transpose}
          visibleLineCount={LINE_COUNTS[isLandscape ? 'landscape' : 'portrait']}
          ending={
            lastMeasureIndex < music.measures.length - 1 ? 'continued' : 'final'
          }
          firstMeasureNumber={
            sections.length > 1 ? firstMeasureNumber : undefined
          }
          highlightedEventIndex={
            isActive ? progress.eventIndex : selectedEventIndex
          }
          highlightKind={isActive ? 'current' : 'selected'}
          focusedTick={isActive ? progress.playedTick : null}
          marks={marks}
          isFingeringHidden={
            fingeringHints === 'always' ? undefined : isFingeringHidden
          }
          hidesNoteNames={!showNoteNames}
          playheadTick={playheadTick}
          creditFraction={isActive ? creditFraction : undefined}
          isPlaying={isActive}
          isLooping={setup.isLooping}
          onPressEvent={onPressEvent}
        />
      </Panel>
    </SwipeArea>
  );
};

const styles = StyleSheet.create({ panel: { flex: 1 } });
