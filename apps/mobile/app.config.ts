import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kids Store',
  slug: 'kids-store',
  scheme: 'kidsstore',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { apiUrl: process.env.API_URL || undefined },
};

export default config;
