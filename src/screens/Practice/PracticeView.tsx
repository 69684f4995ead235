import { useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import type { Passage } from '@/services/practice/completedPass';
import type { PracticeSetup } from '@/services/practice/practiceSetup';
import { useSettings } from '@/store/SettingsContext';
import type { Music } from '@/types/song';

import type { BarProps } from './controls/barProps';
import { LandscapeControls } from './controls/LandscapeControls';
import { PortraitControls, PortraitHeader } from './controls/PortraitBars';
import { usePracticeLayout } from './hooks/usePracticeLayout';
import { usePracticeSession } from './hooks/usePracticeSession';
import { usePracticeSetup } from './hooks/usePracticeSetup';
import { useSavePass } from './hooks/useSavePass';
import { useSubtitle } from './hooks/useSubtitle';
import { NoteCard } from './NoteCard';
import { PracticeSheets } from './PracticeSheets';
import { PracticeStaff } from './PracticeStaff';
import { ValveSurface } from './ValveSurface';

type PracticeViewProps = {
  title: string;
  /** Must keep its identity. */
  music: Music;
  initialSetup: PracticeSetup;
  /** The song whose attempts the passes are; `null` in a drill. */
  songId: string | null;
  /** The song that drills started from here come from. */
  sourceSongId: string | null;
  onTempoChange?: (tempoBpm: number) => void;
};

type NoteSelection = { passage: Passage; eventIndex: number };

/** The staff, valves, controls and sheets that a song and a drill share. */
export const PracticeView = ({
  title,
  music,
  initialSetup,
  songId,
  sourceSongId,
  onTempoChange,
}: PracticeViewProps): ReactNode => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { settings, updateSettings } = useSettings();
  const [layout, handleLayout] = usePracticeLayout();
  const controls = usePracticeSetup(music, initialSetup, onTempoChange);
  const { savePass, collectRewards } = useSavePass(songId);
  const session = usePracticeSession(controls, savePass);
  const subtitle = useSubtitle(songId, controls, session);
  const [selection, setSelection] = useState<NoteSelection | null>(null);
  const { passage } = controls;
  const { isActive } = session;
  const { isLandscape } = layout;

  if (selection && (isActive || selection.passage !== passage)) {
    setSelection(null);
  }

  // Marks outlast a change of tempo, but not a change of notes.
  const lastPass = session.passes.at(-1);
  const review =
    lastPass?.passage.music === passage.music &&
    lastPass.passage.transpose === passage.transpose
      ? lastPass.review
      : null;

  const selectEvent = (eventIndex: number): void => {
    setSelection({ passage, eventIndex });
    const { concertMidi } = passage.timeline.events[eventIndex];
    if (concertMidi !== null) {
      session.playNote(concertMidi);
    }
  };

  const explainScreenshotGesture = (): void => {
    if (isActive && !settings.screenshotGestureExplained) {
      session.stop();
      session.setOpenSheet('screenshotGesture');
      updateSettings({ screenshotGestureExplained: true });
    }
  };

  const onOpenStats =
    songId === null
      ? undefined
      : () => navigation.navigate('SongStats', { songId });
  const noteCard = selection && (
    <NoteCard
      {...selection}
      mistake={review?.mistakes.find(
        mistake => mistake.eventIndex === selection.eventIndex,
      )}
      onClose={() => setSelection(null)}
    />
  );
  const barProps: BarProps = {
    title,
    subtitle,
    layout,
    controls,
    session,
    noteCard,
    onOpenStats,
  };

  return (
    <>
      {isFocused && layout.hidesStatusBar && <StatusBar hidden />}
      <ValveSurface
        layout={layout}
        valveLog={session.valveLog}
        showsValves={isLandscape || isActive}
        onLayout={handleLayout}
        onThreeFingerCancel={explainScreenshotGesture}
      >
        {!isLandscape && <PortraitHeader {...barProps} />}
        <PracticeStaff
          controls={controls}
          session={session}
          layout={layout}
          review={review}
          selectedEventIndex={selection?.eventIndex ?? null}
          onPressEvent={selectEvent}
        />
        <View
          style={[
            styles.dock,
            { height: layout.dockHeight, marginTop: layout.gap },
          ]}
        >
          {isLandscape && <LandscapeControls {...barProps} />}
          {!isLandscape && !isActive && <PortraitControls {...barProps} />}
        </View>
      </ValveSurface>
      <PracticeSheets
        controls={controls}
        session={session}
        sourceSongId={sourceSongId}
        rewards={songId === null ? null : collectRewards(session.passes)}
        onOpenStats={onOpenStats}
      />
    </>
  );
};

const styles = StyleSheet.create({
  dock: { pointerEvents: 'box-none' },
});
