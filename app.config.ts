import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tilik',
  slug: 'tilik',
  scheme: 'tilik',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
