import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ControlRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TIME_SIGNATURES, type TimeSignature } from '@/types/song';

const OPTIONS = TIME_SIGNATURES.map(value => ({ value, label: value }));

type TimeSignatureRowProps = {
  timeSig: TimeSignature;
  onChange: (timeSig: TimeSignature) => void;
};

export const TimeSignatureRow = ({
  timeSig,
  onChange,
}: TimeSignatureRowProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  return (
    <ControlRow title={t('pickers.timeSignature')}>
      <SegmentedControl
        label={t('pickers.timeSignature')}
        options={OPTIONS}
        value={timeSig}
        onChange={onChange}
      />
    </ControlRow>
  );
};
