import type { ReactNode } from 'react';

export const SongStatsScreen = (): ReactNode => null;
