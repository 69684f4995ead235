import { useTranslation } from 'react-i18next';

import type { EngravedNote } from '@/domain/notation/layoutTypes';
import { formatValveDigits } from '@/domain/theory/fingerings';
import { useMusicLabels } from '@/hooks/useMusicLabels';

import type { NoteAppearance } from './noteAppearance';
import type { StaffProps } from './staffProps';

type NoteDescriptions = {
  /** "F♯4, valves 2, missed" */
  describeNote: (note: EngravedNote, appearance: NoteAppearance) => string;
  /** "Current note F♯4, valves 2" */
  describeHighlight: (
    note: EngravedNote,
    appearance: NoteAppearance,
    kind: StaffProps['highlightKind'],
  ) => string;
};

/** Accessibility labels. A hidden fingering is left out of them too. */
export const useNoteDescriptions = (): NoteDescriptions => {
  const { t } = useTranslation('staff');
  const { formatPitch } = useMusicLabels();

  const describePitch = (
    { pitch, valveMask }: EngravedNote,
    { isFingeringHidden }: NoteAppearance,
  ): string => {
    if (!pitch) {
      return t('rest');
    }
    return valveMask === null || isFingeringHidden
      ? formatPitch(pitch)
      : t('note', {
          pitch: formatPitch(pitch),
          valves: formatValveDigits(valveMask),
        });
  };

  return {
    describeNote: (note, appearance) =>
      appearance.mark
        ? t(`mark.${appearance.mark}`, {
            note: describePitch(note, appearance),
          })
        : describePitch(note, appearance),
    describeHighlight: (note, appearance, kind = 'current') =>
      note.pitch
        ? t(`${kind}.note`, { note: describePitch(note, appearance) })
        : t(`${kind}.rest`),
  };
};
