const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const { copyMapWorker } = require('./scripts/copyMapWorker');

copyMapWorker(__dirname);

// inlineRem matches the browser's 16 px, so a class has one size on every platform.
module.exports = withNativeWind(getSentryExpoConfig(__dirname), {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
