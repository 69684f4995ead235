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
  const concertKey = labels.formatConcertKey(song, defaultTranspose);
  const titleNamesKey = song.titleTemplate?.tonic !== undefined;
  const hasMenu = !isLocked || stats !== null || song.source !== 'builtin';
  const tierLabel = isLocked ? getRequiredTierLabel('playSong') : undefined;

  const details = stats
    ? [
        t('best', { score: formatPercent(stats.bestPct) }),
        t('average', { score: formatPercent(stats.averagePct) }),
        t('attemptCount', { count: stats.attemptCount }),
      ]
    : [tierLabel ?? t('notPlayed')];

  const status = isLocked
    ? ({ icon: Lock, color: 'textMuted', label: t('locked') } as const)
    : hasCleanRun
      ? ({ icon: BadgeCheck, color: 'correct', label: t('cleanRun') } as const)
      : null;

  return (
    <ListRow
      tile={labels.formatNote(getWrittenKey(song, defaultTranspose).tonic)}
      mutedTile={isLocked}
      title={labels.getSongTitle(song)}
      titleDetails={
        titleNamesKey
          ? [concertKey]
          : [labels.formatWrittenKey(song, defaultTranspose), concertKey]
      }
      details={details}
      statusLabel={status?.label}
      trailing={
        status && <AppIcon icon={status.icon} color={status.color} size={18} />
      }
      onPress={() => openSong(song)}
      onOpenMenu={hasMenu ? () => onOpenMenu(song) : undefined}
    />
  );
};

export const SongRow = memo(SongRowContent);
