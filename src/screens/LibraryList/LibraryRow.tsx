import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import ListMusic from 'lucide-react-native/icons/list-music';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';

import { AppIcon } from '@/components/AppIcon';
import { ListRow } from '@/components/library/ListRow';
import { useAccess } from '@/hooks/useAccess';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useLibraries } from '@/store/LibraryContext';
import type { Library } from '@/types/song';

const BUILT_IN_ICONS: Record<string, LucideIcon | undefined> = {
  'major-scales': Sun,
  'advanced-majors': Mountain,
  'minor-scales': Moon,
  chromatics: TrendingUp,
  arpeggios: Layers,
  etudes: BookOpen,
};

type LibraryRowProps = {
  library: Library;
  onPress: () => void;
  onOpenMenu?: () => void;
};

export const LibraryRow = ({
  library,
  onPress,
  onOpenMenu,
}: LibraryRowProps): ReactNode => {
  const { t } = useTranslation('library');
  const { tier, isLibraryLocked } = useAccess();
  const { getLibraryName } = useMusicLabels();
  const count = useLibraries().countSongs(library.id);
  const isLocked = isLibraryLocked(library);
  return (
    <ListRow
      tile={BUILT_IN_ICONS[library.id] ?? ListMusic}
      title={getLibraryName(library)}
      details={[
        t('songCount', { count }),
        ...(tier === 'free' && !isLocked ? [t('free')] : []),
      ]}
      statusLabels={isLocked ? [t('locked')] : []}
      trailing={
        <>
          {isLocked && <AppIcon icon={Lock} color="textMuted" size={16} />}
          {!onOpenMenu && (
            <AppIcon icon={ChevronRight} color="textMuted" size={18} />
          )}
        </>
      }
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    />
  );
};

/** A row whose menu also opens by long-press. */
export const UserLibraryRow = (props: Required<LibraryRowProps>): ReactNode => {
  const longPress = useLongPressGesture({
    testID: `library-long-press-${props.library.name}`,
    runOnJS: true,
    onActivate: props.onOpenMenu,
  });
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <LibraryRow {...props} />
      </View>
    </GestureDetector>
  );
};
