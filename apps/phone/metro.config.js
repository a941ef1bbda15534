const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// For SQLite and the fonts in a browser.
config.resolver.assetExts.push('wasm', 'woff2');

// shpjs needs but-unzip, which has builds only for Node and browsers. The latter runs on phones.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'but-unzip' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

// Every phone build passes through here, whether EAS, Xcode or Gradle started it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  const isPhoneRelease = !options.dev && ['ios', 'android'].includes(options.platform);
  if (isPhoneRelease && !/^https:\/\/[^\s/]+$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      'A release build needs its server. Set EXPO_PUBLIC_SERVER_URL to an address like https://stock.example.com.',
    );
  }
  return getTransformOptions(entries, options, ...rest);
};

// A release has its settings written into the code, and Metro would reuse the last build's.
if (process.env.NODE_ENV === 'production') {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion += settings.sort().join();
}

module.exports = config;
