import type { ReactNode } from 'react';

export const PurchasesSection = (): ReactNode => null;
