import { useTranslation } from 'react-i18next';

import type { SpelledPitchClass } from '@/types/pitch';
import type { Instrument } from '@/types/settings';

import { useMusicLabels } from './useMusicLabels';

const B_FLAT: SpelledPitchClass = { step: 6, alteration: -1 };

/** Returns a formatter of names such as "Trumpet in B♭", in the player's note-name style. */
export const useInstrumentName = (): ((instrument: Instrument) => string) => {
  const { t } = useTranslation('settings');
  const { formatNote } = useMusicLabels();
  return instrument =>
    t(`instruments.${instrument}`, { pitch: formatNote(B_FLAT) });
};
