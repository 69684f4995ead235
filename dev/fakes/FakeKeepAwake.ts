import type { KeepAwake } from '@/types/services';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}
