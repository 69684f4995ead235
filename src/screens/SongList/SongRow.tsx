import { memo, type ReactNode } from 'react';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { ListRow } from '@/components/library/ListRow';
import { getWrittenKey } from '@/domain/theory/keys';
import { useAccess } from '@/hooks/useAccess';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useHistory } from '@/store/HistoryContext';
import type { SongSummary } from '@/types/library';

type SongRowProps = {
  song: SongSummary;
  onOpenMenu: (song: SongSummary) => void;
};

const SongRowContent = ({ song, onOpenMenu }: SongRowProps): ReactNode => {
  const { t } = useTranslation('library');
  const { canPlay, openSong, getRequiredTierLabel } = useAccess();
  const labels = useMusicLabels();
  const formatPercent = useFormatPercent();
  const stats = useHistory().getSongStats(song.id);

  const { defaultTranspose } = song;
  const isLocked = !canPlay(song);
  const hasCleanRun = stats !== null && stats.cleanRunCount > 0;
  // A title such as "D major" already names the written key.
  const keyLabel = song.titleTemplate?.tonic
    ? labels.formatConcertKey(song, defaultTranspose)
    : labels.formatWrittenKey(song, defaultTranspose);
  const hasMenu = !isLocked || stats !== null || song.source !== 'builtin';
  const tierLabel = isLocked ? getRequiredTierLabel('playSong') : undefined;

  const details = stats
    ? [
        t('best', { score: formatPercent(stats.bestPct) }),
        t('average', { score: formatPercent(stats.averagePct) }),
        t('attemptCount', { count: stats.attemptCount }),
      ]
    : [keyLabel, tierLabel ?? t('notPlayed')];

  return (
    <ListRow
      tile={labels.formatNote(getWrittenKey(song, defaultTranspose).tonic)}
      mutedTile={isLocked}
      title={labels.getSongTitle(song)}
      titleDetail={stats ? keyLabel : undefined}
      details={details}
      statusLabels={[
        ...(hasCleanRun ? [t('cleanRun')] : []),
        ...(isLocked ? [t('locked')] : []),
      ]}
      badge={
        hasCleanRun && <AppIcon icon={BadgeCheck} color="correct" size={16} />
      }
      trailing={isLocked && <AppIcon icon={Lock} color="textMuted" size={18} />}
      onPress={() => openSong(song)}
      onOpenMenu={hasMenu ? () => onOpenMenu(song) : undefined}
    />
  );
};

export const SongRow = memo(SongRowContent);
