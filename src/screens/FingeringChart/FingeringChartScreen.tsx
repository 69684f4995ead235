import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Staff } from '@/components/staff/Staff';
import { convertWrittenToConcert } from '@/domain/theory/pitch';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useNoteSound } from '@/hooks/useNoteSound';
import { SPACING } from '@/theme/theme';

import { CHART_ROWS } from './chartRows';
import { FingeringDetails } from './FingeringDetails';

/** Written C4, a beginner's first note. */
const INITIAL_WRITTEN_MIDI = 60;
const ROW_HEIGHT = 124;
/** At a font scale of 1. A fixed height keeps the chart still when the number of alternates changes. */
const DETAILS_HEIGHT = 176;

export const FingeringChartScreen = (): ReactNode => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const { fontScale } = useWindowDimensions();
  const { playNote } = useNoteSound();
  const [selectedMidi, setSelectedMidi] = useState(INITIAL_WRITTEN_MIDI);

  const selectNote = (writtenMidi: number): void => {
    setSelectedMidi(writtenMidi);
    playNote(convertWrittenToConcert(writtenMidi));
  };

  return (
    <ScreenLayout
      scrolls={false}
      fullWidth={isLandscape}
      header={
        <ScreenHeader
          title={t('chart.title')}
          subtitle={t('chart.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <Panel padded={false} style={styles.chart}>
          <ScrollView contentContainerStyle={styles.rows}>
            {CHART_ROWS.map(({ firstWrittenMidi, music }) => {
              const eventIndex = selectedMidi - firstWrittenMidi;
              return (
                <View key={firstWrittenMidi} style={styles.row}>
                  <Staff
                    music={music}
                    visibleLineCount={1}
                    isSingleLine
                    hidesTimeSignature
                    ending="continued"
                    highlightKind="selected"
                    highlightedEventIndex={
                      eventIndex in music.measures ? eventIndex : null
                    }
                    onPressEvent={pressedIndex =>
                      selectNote(firstWrittenMidi + pressedIndex)
                    }
                  />
                </View>
              );
            })}
          </ScrollView>
        </Panel>
        <ScrollView
          style={
            isLandscape
              ? styles.sideDetails
              : [styles.bottomDetails, { height: DETAILS_HEIGHT * fontScale }]
          }
          contentContainerStyle={styles.details}
        >
          <FingeringDetails
            writtenMidi={selectedMidi}
            compact={isLandscape || fontScale > 1}
            onPlay={() => selectNote(selectedMidi)}
          />
          <AppText variant="secondary" color="textMuted">
            {t('chart.alternateHint')}
          </AppText>
        </ScrollView>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  landscapeBody: { flexDirection: 'row' },
  chart: { flexGrow: 5, flexBasis: 0 },
  rows: { flexGrow: 1 },
  row: { flexGrow: 1, height: ROW_HEIGHT },
  sideDetails: { flexGrow: 4, flexBasis: 0 },
  bottomDetails: { flexGrow: 0, maxHeight: '50%' },
  details: { gap: SPACING.sm },
});
