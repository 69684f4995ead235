import type { PropsWithChildren, ReactNode } from 'react';

export const HistoryProvider = ({ children }: PropsWithChildren): ReactNode =>
  children;
