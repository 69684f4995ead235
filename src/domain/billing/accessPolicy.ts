import { TIERS, type PaidTier, type Tier } from '@/types/billing';
import type { PaidFeature } from '@/types/navigation';
import type { Library, Song } from '@/types/song';

const FREE_LIBRARY_ID = 'major-scales';

export const REQUIRED_TIERS: Record<PaidFeature, PaidTier> = {
  playSong: 'standard',
  importFile: 'standard',
  shareSong: 'standard',
  editSong: 'standard',
  manageLibrary: 'pro',
};

const includesTier = (tier: Tier, requiredTier: Tier): boolean =>
  TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);

export const canUseFeature = (tier: Tier, feature: PaidFeature): boolean =>
  includesTier(tier, REQUIRED_TIERS[feature]);

export const canPlaySong = (tier: Tier, song: Pick<Song, 'tier'>): boolean =>
  song.tier === 'free' || canUseFeature(tier, 'playSong');

export const canPlayLibrary = (
  tier: Tier,
  library: Pick<Library, 'id'>,
): boolean => library.id === FREE_LIBRARY_ID || canUseFeature(tier, 'playSong');

/** The drill of the weakest changes holds only played notes, so it is as free as any played song. */
export const canPlayWeakestDrill = (
  tier: Tier,
  hasPlayedFreeSong: boolean,
): boolean => hasPlayedFreeSong || canUseFeature(tier, 'playSong');
