import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

// app.config.ts refuses a release build unless this is an https address.
registerApp(createPhoneServices(process.env.EXPO_PUBLIC_API_URL ?? ''));
