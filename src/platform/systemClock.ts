import type { Clock } from '@/types/services';

declare const performance: { now(): number };

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
};
