import type { ReactNode } from 'react';

export const SongListScreen = (): ReactNode => null;
