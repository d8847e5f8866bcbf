import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Field Service',
  slug: 'field-service',
  scheme: 'fieldservice',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  android: { package: 'org.fieldservice.app' },
  ios: { bundleIdentifier: 'org.fieldservice.app' },
  web: { output: 'single' },
  plugins: ['expo-router'],
  // Only the web build lives under a path.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
