import type { ReactNode } from 'react';

export const TranscribeScreen = (): ReactNode => null;
