import type { ReactNode } from 'react';

export const LegalScreen = (): ReactNode => null;
