import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeySheet } from '@/components/music/KeySheet';
import { Row } from '@/components/Row';
import type { MusicKey } from '@/domain/theory/keys';
import { useMusicLabels } from '@/hooks/useMusicLabels';

type KeyRowProps = { value: MusicKey; onChange: (key: MusicKey) => void };

export const KeyRow = ({ value, onChange }: KeyRowProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const { formatWrittenKey } = useMusicLabels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        title={t('pickers.key')}
        value={formatWrittenKey(value, 0)}
        showChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <KeySheet
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
