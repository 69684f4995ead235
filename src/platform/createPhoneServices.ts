import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import LinearGradient from 'react-native-linear-gradient';

import type { Services } from '@/types/services';

import { createAudioOutput } from './audioOutput';
import { createBilling } from './billing';
import { createConnectivity } from './connectivity';
import { deviceLocale } from './deviceLocale';
import { createFiles } from './files';
import { createMicrophone } from './microphone';
import { createMicrophonePermission } from './microphonePermission';
import { createStorage } from './storage';
import { systemClock } from './systemClock';

export const createPhoneServices = (): Services => ({
  storage: createStorage(),
  audioOutput: createAudioOutput(),
  billing: createBilling(),
  connectivity: createConnectivity(),
  files: createFiles(),
  microphone: createMicrophone(),
  microphonePermission: createMicrophonePermission(),
  clock: systemClock,
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  deviceLocale,
  Gradient: LinearGradient,
});
