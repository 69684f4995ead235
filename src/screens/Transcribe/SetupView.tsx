import { useMemo, type ReactNode } from 'react';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { TempoRow } from '@/components/music/TempoRow';
import { TimeSignatureRow } from '@/components/music/TimeSignatureRow';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { buildTakeMusic, type TakeSetup } from '@/domain/transcription/take';

import { KeyRow } from './KeyRow';
import { StaffPanel } from './StaffPanel';
import { TakeLayout } from './TakeLayout';
import { TranscribeHeader } from './TranscribeHeader';

type SetupViewProps = {
  setup: TakeSetup;
  metronome: boolean;
  onChangeSetup: (setup: TakeSetup) => void;
  onChangeMetronome: (metronome: boolean) => void;
  onStart: () => void;
};

export const SetupView = ({
  setup,
  metronome,
  onChangeSetup,
  onChangeMetronome,
  onStart,
}: SetupViewProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const emptyMusic = useMemo(() => buildTakeMusic([], setup), [setup]);
  return (
    <TakeLayout
      header={<TranscribeHeader setup={setup} />}
      staff={<StaffPanel music={emptyMusic} ending="open" />}
      actions={
        <AppButton label={t('setup.start')} icon={Mic} onPress={onStart} />
      }
    >
      <RowGroup>
        <TempoRow
          tempoBpm={setup.tempoBpm}
          onChange={tempoBpm => onChangeSetup({ ...setup, tempoBpm })}
        />
        <TimeSignatureRow
          timeSig={setup.timeSig}
          onChange={timeSig => onChangeSetup({ ...setup, timeSig })}
        />
        <KeyRow
          value={setup}
          onChange={key => onChangeSetup({ ...setup, ...key })}
        />
        <SwitchRow
          title={t('setup.metronome')}
          checked={metronome}
          onChange={onChangeMetronome}
        />
      </RowGroup>
      <AppText variant="secondary" color="textMuted" centered>
        {t('setup.hint')}
      </AppText>
    </TakeLayout>
  );
};
