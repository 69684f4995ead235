/** Runs on a phone with the real adapters, but buys from FakeBilling. */
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { createPhoneServices } from '@/platform/createPhoneServices';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { FakeBilling } from '../fakes/FakeBilling';

const services = { ...createPhoneServices(), billing: new FakeBilling() };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
