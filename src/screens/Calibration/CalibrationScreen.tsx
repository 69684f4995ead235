import type { ReactNode } from 'react';

export const CalibrationScreen = (): ReactNode => null;
