import type { ReactNode } from 'react';

export const IntroductionCard = (): ReactNode => null;
