import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { stepTranspose } from '@/domain/theory/transposition';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { listLoopSections } from '@/domain/timeline/sections';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import type { Passage } from '@/services/practice/completedPass';
import {
  advanceAfterCleanPass,
  extractExcerpt,
  stepTempo,
  type PracticeSetup,
} from '@/services/practice/practiceSetup';
import { useShowToast } from '@/store/ToastContext';
import type { MeasureRange, Music } from '@/types/song';

export type SetupControls = {
  setup: PracticeSetup;
  /** The whole song or drill; `passage` is the part that Play plays. */
  music: Music;
  sections: MeasureRange[];
  passage: Passage;
  updateSetup: (changes: Partial<PracticeSetup>) => void;
  changeTempo: (direction: 1 | -1) => void;
  changeKey: (direction: 1 | -1) => void;
  applyCleanPassChanges: () => void;
};

const usePassage = (
  music: Music,
  section: MeasureRange | null,
  { transpose, tempoBpm }: PracticeSetup,
): Passage => {
  const playedMusic = useMemo(
    () => (section ? extractExcerpt(music, section, transpose) : music),
    [music, section, transpose],
  );
  return useMemo(
    () => ({
      music: playedMusic,
      range: section ?? {
        firstMeasureIndex: 0,
        lastMeasureIndex: playedMusic.measures.length - 1,
      },
      transpose,
      tempoBpm,
      timeline: buildTimeline(playedMusic, transpose, tempoBpm),
    }),
    [playedMusic, section, transpose, tempoBpm],
  );
};

export const usePracticeSetup = (
  music: Music,
  initialSetup: PracticeSetup,
  onTempoChange?: (tempoBpm: number) => void,
): SetupControls => {
  const { t } = useTranslation(['practice', 'common']);
  const { formatWrittenKey } = useMusicLabels();
  const showToast = useShowToast();
  const [setup, setSetup] = useState(initialSetup);
  const sections = useMemo(() => listLoopSections(music), [music]);
  const playsSection = setup.isLooping && sections.length > 1;
  const section = playsSection ? sections[setup.sectionIndex] : null;
  const passage = usePassage(music, section, setup);

  const updateSetup = (changes: Partial<PracticeSetup>): void => {
    setSetup(current => ({ ...current, ...changes }));
    if (changes.tempoBpm && changes.tempoBpm !== setup.tempoBpm) {
      onTempoChange?.(changes.tempoBpm);
    }
  };

  const changeTempo = (direction: 1 | -1): void => {
    const tempoBpm = stepTempo(setup.tempoBpm, direction);
    const tempo = t('common:bpm', { value: tempoBpm });
    const limitKey = direction > 0 ? 'toast.fastest' : 'toast.slowest';
    updateSetup({ tempoBpm });
    showToast({
      message: tempoBpm === setup.tempoBpm ? t(limitKey, { tempo }) : tempo,
    });
  };

  const changeKey = (direction: 1 | -1): void => {
    const step = stepTranspose(music, setup.transpose, direction);
    if (step.status === 'refused') {
      showToast({ message: t('toast.keyRefused') });
      return;
    }
    const key = formatWrittenKey(music, step.transpose);
    updateSetup({ transpose: step.transpose });
    if (step.status === 'moved') {
      showToast({ message: key });
    } else if (step.octaveDirection === 'up') {
      showToast({ message: t('toast.octaveUp', { key }) });
    } else {
      showToast({ message: t('toast.octaveDown', { key }) });
    }
  };

  return {
    setup,
    music,
    sections,
    passage,
    updateSetup,
    changeTempo,
    changeKey,
    applyCleanPassChanges: () =>
      updateSetup(advanceAfterCleanPass(music, setup)),
  };
};
