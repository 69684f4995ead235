import { createStorage } from '@/platform/storage';
import { systemClock } from '@/platform/systemClock';
import type { Services } from '@/types/services';

import { BrowserMicrophone } from './BrowserMicrophone';
import { seedSampleHistory } from '../sampleHistory';
import { BrowserAudioOutput } from './BrowserAudioOutput';
import { BrowserFiles } from './BrowserFiles';
import { createPreviewBilling } from './createPreviewBilling';
import { getPreviewAttemptCount, getPreviewOption } from './previewOptions';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeGradient } from '../fakes/FakeGradient';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';
import { FakeMicrophonePermission } from '../fakes/FakeMicrophonePermission';

const PERMISSION_STATUSES = {
  granted: 'granted',
  denied: 'blocked',
  ask: 'requestable',
} as const;

export const createPreviewServices = async (): Promise<Services> => {
  // AsyncStorage's web build stores in IndexedDB.
  const storage = createStorage();
  await seedSampleHistory(storage, getPreviewAttemptCount(), new Date());
  return {
    storage,
    audioOutput: new BrowserAudioOutput(),
    billing: createPreviewBilling(),
    connectivity: new FakeConnectivity(getPreviewOption('offline') === '0'),
    files: new BrowserFiles(),
    microphone: new BrowserMicrophone(),
    microphonePermission: new FakeMicrophonePermission(
      PERMISSION_STATUSES[getPreviewOption('microphone')],
    ),
    clock: systemClock,
    keepAwake: new FakeKeepAwake(),
    deviceLocale: { getLanguageTag: () => navigator.language },
    Gradient: FakeGradient,
  };
};
