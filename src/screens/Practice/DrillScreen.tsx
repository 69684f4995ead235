import type { ReactNode } from 'react';

export const DrillScreen = (): ReactNode => null;
