import type { ReactNode } from 'react';

export const LicensesScreen = (): ReactNode => null;
