import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { createPhoneServices } from '@/platform/createPhoneServices';

import { App } from './App';
import { name as appName } from './app.json';

const services = createPhoneServices();

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
