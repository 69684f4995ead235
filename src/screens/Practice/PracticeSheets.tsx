import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import type { AttemptRewards } from '@/services/history/historyRepository';
import { buildMistakeDrill } from '@/services/practice/completedPass';
import type { RootStackParams } from '@/types/navigation';
import { runAfterSheetCloses } from '@/utils/runAfterSheetCloses';

import type { PracticeSession } from './hooks/usePracticeSession';
import type { SetupControls } from './hooks/usePracticeSetup';
import { MessageSheet } from './MessageSheet';
import { OptionsSheet } from './options/OptionsSheet';
import { ResultSheet } from './result/ResultSheet';

type PracticeSheetsProps = {
  controls: SetupControls;
  session: PracticeSession;
  sourceSongId: string | null;
  /** `null` in a drill. */
  rewards: AttemptRewards | null;
  onOpenStats?: () => void;
};

/** Shows the sheet that `session.openSheet` names. */
export const PracticeSheets = ({
  controls,
  session,
  sourceSongId,
  rewards,
  onOpenStats,
}: PracticeSheetsProps): ReactNode => {
  const { t } = useTranslation('practice');
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const { setup, music, updateSetup } = controls;

  const closeSheet = (): void => session.setOpenSheet(null);
  // The backdrop appears under the finger that pressed Stop.
  const closeResult = (): void => {
    if (!session.wasJustStopped()) {
      closeSheet();
    }
  };
  const closeAndRun = (action: () => void): void => {
    closeSheet();
    runAfterSheetCloses(action);
  };
  const openDrill = (
    drill: Omit<RootStackParams['Drill'], 'sourceSongId'>,
  ): void =>
    closeAndRun(() => navigation.push('Drill', { ...drill, sourceSongId }));
  const openCalibration = (): void =>
    closeAndRun(() => navigation.navigate('Calibration'));

  switch (session.openSheet) {
    case null:
      return null;
    case 'options':
      return (
        <OptionsSheet
          controls={controls}
          onDrillMeasures={range =>
            openDrill({
              music: { ...music, tempoBpm: setup.tempoBpm },
              excerpt: { range, transpose: setup.transpose },
            })
          }
          onCalibrate={openCalibration}
          onClose={closeSheet}
        />
      );
    case 'result':
      return (
        session.passes.length > 0 && (
          <ResultSheet
            passes={session.passes}
            rewards={rewards}
            onRetry={session.play}
            onOpenStats={onOpenStats && (() => closeAndRun(onOpenStats))}
            onFinishDrill={() => closeAndRun(navigation.goBack)}
            onDrill={pass => openDrill({ music: buildMistakeDrill(pass) })}
            onCalibrate={openCalibration}
            onClose={closeResult}
          />
        )
      );
    case 'learnDone':
      return (
        <MessageSheet
          icon={GraduationCap}
          title={t('learnDone.title')}
          message={t('learnDone.message')}
          onClose={closeSheet}
        >
          <AppButton
            label={t('learnDone.leave')}
            onPress={() => {
              updateSetup({ isLearning: false });
              closeSheet();
            }}
          />
          <AppButton
            variant="secondary"
            label={t('playAgain')}
            onPress={session.play}
          />
        </MessageSheet>
      );
    case 'screenshotGesture':
      return (
        <MessageSheet
          icon={Hand}
          title={t('screenshotGesture.title')}
          message={t('screenshotGesture.message')}
          onClose={closeSheet}
        >
          <AppButton
            label={t('screenshotGesture.confirm')}
            onPress={closeSheet}
          />
        </MessageSheet>
      );
  }
};
