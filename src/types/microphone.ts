export const MICROPHONE_SAMPLE_RATE_HZ = 44_100;

/** Receives consecutive mono 16-bit chunks, whose length depends on the device. */
export type SampleListener = (samples: Int16Array) => void;

/** One capture at a time. Calls take effect in order. */
export type Microphone = {
  /**
   * Requires the permission. A device that fails to open may deliver no chunk
   * instead of rejecting, and so does an interrupted capture.
   */
  start(onSamples: SampleListener): Promise<void>;
  /** Never rejects, and has no effect without a capture. */
  stop(): Promise<void>;
};

/** The system shows its dialog for `requestable` only. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export type MicrophonePermission = {
  /** Shows no dialog. Android reports `requestable` for a blocked permission. */
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};
