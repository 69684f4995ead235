import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { systemClock } from '@/platform/systemClock';
import type { Services } from '@/types/services';

import { FakeGradient } from '../fakes/FakeGradient';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';

export const createPreviewServices = async (): Promise<Services> => ({
  // The library's web build stores in IndexedDB.
  storage: createAsyncStorage('trivalve'),
  clock: systemClock,
  keepAwake: new FakeKeepAwake(),
  deviceLocale: { getLanguageTag: () => navigator.language },
  Gradient: FakeGradient,
});
