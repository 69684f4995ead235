import { useTranslation } from 'react-i18next';

import { matchLanguage } from '@/i18n/languages';
import type { Language } from '@/types/settings';

/** The language that the interface is shown in. */
export const useLanguage = (): Language =>
  matchLanguage(useTranslation().i18n.language);
