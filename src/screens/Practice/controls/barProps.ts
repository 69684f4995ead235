import type { ReactNode } from 'react';

import type { PracticeSession } from '../hooks/usePracticeSession';
import type { SetupControls } from '../hooks/usePracticeSetup';
import type { PracticeLayout } from '../practiceLayout';

/** Props of the bars around the staff. */
export type BarProps = {
  title: string;
  subtitle: string;
  layout: PracticeLayout;
  controls: SetupControls;
  session: PracticeSession;
  /** Present while a note is selected. */
  noteCard: ReactNode;
  /** Absent in a drill. */
  onOpenStats?: () => void;
};
