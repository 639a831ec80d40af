// Expo transpiles only the config file itself, and not the TypeScript files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../app/app.config';

const config: ExpoConfig = {
  ...appConfig,
  slug: 'poluchka-dev',
  platforms: ['ios', 'android', 'web'],
  icon: '../app/assets/icon.png',
  // These settings apply only to a native build, and their asset paths are relative to `app/`.
  android: undefined,
  plugins: [],
  web: { favicon: '../app/assets/favicon.png', lang: 'ru', output: 'single' },
};

export default config;
