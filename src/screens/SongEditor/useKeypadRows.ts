import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Delete from 'lucide-react-native/icons/delete';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  findDuration,
  PLAIN_DURATIONS,
  toggleModifier,
} from '@/domain/editor/durations';
import {
  getActiveTicks,
  getSelectedNote,
  moveSelection,
  selectEnd,
  selectNote,
} from '@/domain/editor/editorState';
import {
  deleteNote,
  enterPitch,
  enterRest,
  insertRest,
  setDuration,
  setTargetPitch,
  tieNote,
} from '@/domain/editor/noteEdits';
import {
  applyAccidental,
  findNearestPitch,
  getTargetPitch,
} from '@/domain/editor/pitchEntry';
import { getKeyAlteration, getWrittenKey } from '@/domain/theory/keys';
import { STEPS_PER_OCTAVE } from '@/domain/theory/pitch';
import { useMusicLabels, type MusicLabels } from '@/hooks/useMusicLabels';
import type { SpelledPitch } from '@/types/pitch';

import { DURATION_GLYPHS } from './durationGlyphs';
import type { KeypadKeyProps } from './KeypadKey';
import type { EditorControls } from './useEditor';

/** `span` is the key's width in columns; the default is 1. */
type KeyDefinition = Omit<KeypadKeyProps, 'width'> & { span?: number };
type Translate = TFunction<'editor'>;

const MODIFIER_KEYS = [
  { modifier: 'dotted', glyph: 'augmentationDot' },
  { modifier: 'triplet', glyph: 'tuplet3' },
] as const;

const ACCIDENTAL_KEYS = [
  { name: 'flat', alteration: -1, glyph: 'accidentalFlat' },
  { name: 'natural', alteration: 0, glyph: 'accidentalNatural' },
  { name: 'sharp', alteration: 1, glyph: 'accidentalSharp' },
] as const;

const OCTAVE_KEYS = [
  { name: 'octaveDown', octaveOffset: -1, icon: ArrowDown },
  { name: 'octaveUp', octaveOffset: 1, icon: ArrowUp },
] as const;

const listDurationKeys = (
  editor: EditorControls,
  t: Translate,
): KeyDefinition[] => {
  const activeTicks = getActiveTicks(editor.state);
  const activeDuration = findDuration(activeTicks);
  const chooseTicks = (ticks: number): void =>
    editor.edit(state => setDuration(state, ticks));
  return [
    ...PLAIN_DURATIONS.map(({ base, ticks }) => ({
      label: t(`durations.${base}`),
      glyph: DURATION_GLYPHS[base],
      isActive: activeDuration?.base === base,
      onPress: () => chooseTicks(ticks),
    })),
    ...MODIFIER_KEYS.map(({ modifier, glyph }) => {
      const ticks = toggleModifier(activeTicks, modifier);
      return {
        label: t(`keypad.${modifier}`),
        glyph,
        isActive: activeDuration?.modifier === modifier,
        disabled: ticks === undefined,
        onPress: () => chooseTicks(ticks ?? activeTicks),
      };
    }),
  ];
};

const listLetterKeys = (
  editor: EditorControls,
  selectedPitch: SpelledPitch | null,
  { formatNote }: MusicLabels,
): KeyDefinition[] => {
  const key = getWrittenKey(editor.state.song, 0);
  return Array.from({ length: STEPS_PER_OCTAVE }, (_, step) => {
    const name = formatNote({ step, alteration: getKeyAlteration(key, step) });
    return {
      label: name,
      text: name,
      isActive: selectedPitch?.step === step,
      onPress: () =>
        editor.editPitch(enterPitch, findNearestPitch(editor.state, step)),
    };
  });
};

const listAlterationKeys = (
  editor: EditorControls,
  targetPitch: SpelledPitch | null,
  t: Translate,
): KeyDefinition[] => {
  const key = getWrittenKey(editor.state.song, 0);
  const disabled = targetPitch === null;
  const changePitch = (change: (pitch: SpelledPitch) => SpelledPitch): void => {
    if (targetPitch) {
      editor.editPitch(setTargetPitch, change(targetPitch));
    }
  };
  return [
    ...ACCIDENTAL_KEYS.map(({ name, alteration, glyph }) => ({
      label: t(`keypad.${name}`),
      glyph,
      disabled,
      isActive:
        editor.state.selectedIndex !== null &&
        targetPitch !== null &&
        Math.sign(targetPitch.alteration) === alteration &&
        targetPitch.alteration !== getKeyAlteration(key, targetPitch.step),
      onPress: () =>
        changePitch(pitch =>
          applyAccidental(editor.state.song, pitch, alteration),
        ),
    })),
    ...OCTAVE_KEYS.map(({ name, octaveOffset, icon }) => ({
      label: t(`keypad.${name}`),
      icon,
      text: '8',
      disabled,
      onPress: () =>
        changePitch(pitch => ({
          ...pitch,
          octave: pitch.octave + octaveOffset,
        })),
    })),
    {
      label: t('keypad.tie'),
      glyph: 'textTie',
      disabled,
      onPress: () => editor.edit(tieNote),
    },
    {
      label: t('keypad.rest'),
      glyph: 'restQuarter',
      isActive: getSelectedNote(editor.state)?.concertMidi === null,
      onPress: () => editor.edit(enterRest),
    },
  ];
};

const listCursorKeys = (
  editor: EditorControls,
  t: Translate,
): KeyDefinition[] => {
  const { song, selectedIndex } = editor.state;
  const isEmpty = song.notes.length === 0;
  const isAtStart = isEmpty || selectedIndex === 0;
  const isAtEnd = selectedIndex === null;
  return [
    {
      label: t('keypad.first'),
      icon: ChevronFirst,
      disabled: isAtStart,
      onPress: () => editor.select(state => selectNote(state, 0)),
    },
    {
      label: t('keypad.previous'),
      icon: ChevronLeft,
      disabled: isAtStart,
      onPress: () => editor.select(state => moveSelection(state, -1)),
    },
    {
      label: t('keypad.next'),
      icon: ChevronRight,
      disabled: isAtEnd,
      onPress: () => editor.select(state => moveSelection(state, 1)),
    },
    {
      label: t('keypad.last'),
      icon: ChevronLast,
      disabled: isAtEnd,
      onPress: () => editor.select(selectEnd),
    },
    {
      label: t('keypad.insertLabel'),
      icon: Plus,
      text: t('keypad.insert'),
      span: 2,
      disabled: isAtEnd,
      onPress: () => editor.edit(insertRest),
    },
    {
      label: t('keypad.delete'),
      icon: Delete,
      disabled: isEmpty,
      onPress: () => editor.edit(deleteNote),
    },
  ];
};

/** Each row spans seven columns. */
export const useKeypadRows = (editor: EditorControls): KeyDefinition[][] => {
  const { t } = useTranslation('editor');
  const labels = useMusicLabels();
  const targetPitch = getTargetPitch(editor.state);
  const selectedPitch =
    editor.state.selectedIndex === null ? null : targetPitch;
  return [
    listDurationKeys(editor, t),
    listLetterKeys(editor, selectedPitch, labels),
    listAlterationKeys(editor, targetPitch, t),
    listCursorKeys(editor, t),
  ];
};
