import type { Connectivity } from '@/types/billing';

export class FakeConnectivity implements Connectivity {
  isOnline: boolean;

  constructor(isOnline = true) {
    this.isOnline = isOnline;
  }

  async checkIsOnline(): Promise<boolean> {
    return this.isOnline;
  }
}
