import type { ReactNode } from 'react';

export const PracticeScreen = (): ReactNode => null;
