import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayedPercent } from '@/domain/displayedPercent';

/** Returns a formatter for an unrounded score: 57.9 becomes "57%" in English. */
export const useFormatPercent = (): ((percent: number) => string) => {
  const { t } = useTranslation();
  return useCallback(
    percent => t('percent', { value: getDisplayedPercent(percent) }),
    [t],
  );
};
