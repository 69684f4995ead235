import type { ReactNode } from 'react';

export const SongEditorScreen = (): ReactNode => null;
