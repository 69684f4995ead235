import type { ReactNode } from 'react';

export const BackupSection = (): ReactNode => null;
