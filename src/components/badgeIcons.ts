import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';

import type { BadgeId } from '@/domain/progress/badges';

export const BADGE_ICONS: Record<BadgeId, LucideIcon> = {
  firstAttempt: Music,
  firstCleanRun: Sparkles,
  streak3: Sprout,
  songs5: Compass,
  cleanRuns10: Target,
  oneHour: Timer,
  streak7: Flame,
  tempo120: Gauge,
  keys3: ArrowUpDown,
  attempts100: Repeat,
  everyMajorScale: Crown,
  songs25: BookOpen,
  cleanRuns100: Gem,
  tenHours: Hourglass,
  streak30: CalendarCheck,
  tempo180: Zap,
  keys12: Orbit,
  attempts1000: Trophy,
};
