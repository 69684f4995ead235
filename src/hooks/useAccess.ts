import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  canPlayLibrary,
  canPlaySong,
  canUseFeature,
  REQUIRED_TIERS,
} from '@/domain/billing/accessPolicy';
import { useTier } from '@/store/EntitlementContext';
import type { Tier } from '@/types/billing';
import type { PaidFeature } from '@/types/navigation';
import type { Library, Song } from '@/types/song';

type Access = {
  tier: Tier;
  canUse: (feature: PaidFeature) => boolean;
  canPlay: (song: Pick<Song, 'tier'>) => boolean;
  isLibraryLocked: (library: Pick<Library, 'id'>) => boolean;
  /** The name of the tier that unlocks `feature`; `undefined` when it is unlocked. */
  getRequiredTierLabel: (feature: PaidFeature) => string | undefined;
  /** Runs `action`, or opens the Paywall when `feature` is locked. */
  runWithAccess: (feature: PaidFeature, action: () => void) => void;
  /** Opens Practice, or the Paywall when `song` is locked. */
  openSong: (song: Pick<Song, 'id' | 'tier'>) => void;
};

/** The gate that every route to a song or a paid action passes through. */
export const useAccess = (): Access => {
  const tier = useTier();
  const navigation = useNavigation();
  const { t } = useTranslation('billing');

  return useMemo(
    () => ({
      tier,
      canUse: feature => canUseFeature(tier, feature),
      canPlay: song => canPlaySong(tier, song),
      isLibraryLocked: library => !canPlayLibrary(tier, library),
      getRequiredTierLabel: feature =>
        canUseFeature(tier, feature)
          ? undefined
          : t(`tiers.${REQUIRED_TIERS[feature]}`),
      runWithAccess: (feature, action) =>
        canUseFeature(tier, feature)
          ? action()
          : navigation.navigate('Paywall', { feature }),
      openSong: song =>
        canPlaySong(tier, song)
          ? navigation.navigate('Practice', { songId: song.id }, { pop: true })
          : navigation.navigate('Paywall', { feature: 'playSong' }),
    }),
    [navigation, t, tier],
  );
};
