import {
  BUILT_IN_LIBRARIES,
  FREE_SONG_IDS,
  listBuiltInSongs,
} from '@/catalog/catalog';
import {
  canPlayLibrary,
  canPlaySong,
  canUseFeature,
} from '@/domain/billing/accessPolicy';
import { TIERS } from '@/types/billing';

const builtInSongs = BUILT_IN_LIBRARIES.flatMap(({ id }) =>
  listBuiltInSongs(id),
);

it.each([
  ['playSong', ['standard', 'pro']],
  ['importFile', ['standard', 'pro']],
  ['shareSong', ['standard', 'pro']],
  ['editSong', ['standard', 'pro']],
  ['manageLibrary', ['pro']],
])('allows %s on the tiers %j', (feature, expectedTiers) => {
  expect(TIERS.filter(tier => canUseFeature(tier, feature))).toEqual(
    expectedTiers,
  );
});

it('allows only the seven free songs on the free tier', () => {
  const playableSongs = builtInSongs.filter(song => canPlaySong('free', song));

  expect(playableSongs.map(({ id }) => id).sort()).toEqual(
    [...FREE_SONG_IDS].sort(),
  );
});

it('allows every built-in song on Standard', () => {
  expect(builtInSongs.filter(song => !canPlaySong('standard', song))).toEqual(
    [],
  );
});

it('unlocks only the major scales library on the free tier', () => {
  const unlockedLibraries = BUILT_IN_LIBRARIES.filter(library =>
    canPlayLibrary('free', library),
  );

  expect(unlockedLibraries.map(({ id }) => id)).toEqual(['major-scales']);
});
