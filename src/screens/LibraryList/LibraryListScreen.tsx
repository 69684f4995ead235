import type { ReactNode } from 'react';

export const LibraryListScreen = (): ReactNode => null;
