import Constants from 'expo-constants';
import { registerApp } from '../../src/registerApp';
import { createPhoneServices } from '../../src/services/phone/createPhoneServices';
import { createFakeServices } from '../createFakeServices';
import { getDevApiUrl } from '../devApiUrl';

// The server runs on the computer that serves this bundle.
const hostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;

registerApp({ ...createPhoneServices(getDevApiUrl(hostname)), ...createFakeServices() });
