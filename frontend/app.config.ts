import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ride Hailing',
  slug: 'ride-hailing',
  scheme: 'ridehailing',
  experiments: { baseUrl: '/app' },
  web: { output: 'single' },
};

export default config;
