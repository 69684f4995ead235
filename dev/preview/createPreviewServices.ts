import { createStorage } from '@/platform/storage';
import { systemClock } from '@/platform/systemClock';
import type { Services } from '@/types/services';

import { BrowserAudioOutput } from './BrowserAudioOutput';
import { BrowserFiles } from './BrowserFiles';
import { createPreviewBilling } from './createPreviewBilling';
import { getPreviewOption } from './previewOptions';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeGradient } from '../fakes/FakeGradient';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';

export const createPreviewServices = async (): Promise<Services> => ({
  // The library's web build stores in IndexedDB.
  storage: createStorage(),
  audioOutput: new BrowserAudioOutput(),
  billing: createPreviewBilling(),
  connectivity: new FakeConnectivity(getPreviewOption('offline') === '0'),
  files: new BrowserFiles(),
  clock: systemClock,
  keepAwake: new FakeKeepAwake(),
  deviceLocale: { getLanguageTag: () => navigator.language },
  Gradient: FakeGradient,
});
