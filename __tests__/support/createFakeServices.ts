import { systemClock } from '@/platform/systemClock';

import { FakeAudioOutput } from '../../dev/fakes/FakeAudioOutput';
import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { FakeConnectivity } from '../../dev/fakes/FakeConnectivity';
import { FakeFiles } from '../../dev/fakes/FakeFiles';
import { FakeGradient } from '../../dev/fakes/FakeGradient';
import { FakeKeepAwake } from '../../dev/fakes/FakeKeepAwake';
import { FakeMicrophone } from '../../dev/fakes/FakeMicrophone';
import { FakeMicrophonePermission } from '../../dev/fakes/FakeMicrophonePermission';
import { FakeStorage } from '../../dev/fakes/FakeStorage';

/** Jest's fake timers drive `clock`. */
export const createFakeServices = () => ({
  storage: new FakeStorage(),
  audioOutput: new FakeAudioOutput(),
  billing: new FakeBilling(),
  connectivity: new FakeConnectivity(),
  files: new FakeFiles(),
  microphone: new FakeMicrophone(),
  microphonePermission: new FakeMicrophonePermission(),
  clock: systemClock,
  keepAwake: new FakeKeepAwake(),
  deviceLocale: { getLanguageTag: () => 'en-US' },
  Gradient: FakeGradient,
});
