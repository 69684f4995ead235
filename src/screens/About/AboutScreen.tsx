import type { ReactNode } from 'react';

export const AboutScreen = (): ReactNode => null;
