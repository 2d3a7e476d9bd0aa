import type { ExpoConfig } from 'expo/config';

// The development build is made from the root project. This project only serves it the entry with the fakes.
const config: ExpoConfig = {
  name: 'Pagelark',
  slug: 'pagelark',
  scheme: 'pagelark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
};

export default config;
