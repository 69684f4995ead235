import type { ReactNode } from 'react';

export const FingeringChartScreen = (): ReactNode => null;
