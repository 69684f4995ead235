import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import LinearGradient from 'react-native-linear-gradient';

import type { Services } from '@/types/services';

import { deviceLocale } from './deviceLocale';
import { systemClock } from './systemClock';

export const createPhoneServices = (): Services => ({
  storage: createAsyncStorage('trivalve'),
  clock: systemClock,
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  deviceLocale,
  Gradient: LinearGradient,
});
