import type { PropsWithChildren, ReactNode } from 'react';

export const EntitlementProvider = ({
  children,
}: PropsWithChildren): ReactNode => children;
