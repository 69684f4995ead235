import type { PropsWithChildren, ReactNode } from 'react';

export const LibraryProvider = ({ children }: PropsWithChildren): ReactNode =>
  children;
