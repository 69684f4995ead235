import type { ReactNode } from 'react';

export const IncomingFileHandler = (): ReactNode => null;
