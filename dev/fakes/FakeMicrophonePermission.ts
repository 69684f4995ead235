import type {
  MicrophonePermission,
  PermissionStatus,
} from '@/types/microphone';

/** How long the system dialog stays open. */
export const DIALOG_DURATION_MS = 3000;

export class FakeMicrophonePermission implements MicrophonePermission {
  /** The status after the system dialog of a `requestable` permission. */
  dialogResult: PermissionStatus = 'granted';
  requestCount = 0;
  openSettingsCount = 0;

  constructor(public status: PermissionStatus = 'granted') {}

  async check(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    this.requestCount += 1;
    if (this.status === 'requestable') {
      await new Promise(resolve => setTimeout(resolve, DIALOG_DURATION_MS));
      this.status = this.dialogResult;
    }
    return this.status;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
