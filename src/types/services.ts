import type { JSXElementConstructor } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { AudioOutput } from './audioOutput';
import type { Billing, Connectivity } from './billing';
import type { Files } from './files';
import type { Microphone, MicrophonePermission } from './microphone';

export type KeyValueStorage = {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

export type Clock = {
  /** Milliseconds on the same time base as touch timestamps. */
  getMonotonicMs(): number;
  getDate(): Date;
};

export type KeepAwake = {
  activate(): void;
  deactivate(): void;
};

export type DeviceLocale = {
  /** A tag such as `pt-BR` or `nb_NO`. */
  getLanguageTag(): string;
};

export type GradientProps = {
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
  style: StyleProp<ViewStyle>;
};

/** Everything that performs I/O. An entry point passes it to `App`. */
export type Services = {
  storage: KeyValueStorage;
  audioOutput: AudioOutput;
  billing: Billing;
  connectivity: Connectivity;
  files: Files;
  microphone: Microphone;
  microphonePermission: MicrophonePermission;
  clock: Clock;
  keepAwake: KeepAwake;
  deviceLocale: DeviceLocale;
  Gradient: JSXElementConstructor<GradientProps>;
};
