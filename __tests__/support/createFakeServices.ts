import { systemClock } from '@/platform/systemClock';

import { FakeGradient } from '../../dev/fakes/FakeGradient';
import { FakeKeepAwake } from '../../dev/fakes/FakeKeepAwake';
import { FakeStorage } from '../../dev/fakes/FakeStorage';

/** Jest's fake timers drive `clock`. */
export const createFakeServices = () => ({
  storage: new FakeStorage(),
  clock: systemClock,
  keepAwake: new FakeKeepAwake(),
  deviceLocale: { getLanguageTag: () => 'en-US' },
  Gradient: FakeGradient,
});
