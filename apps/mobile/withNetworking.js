/* oxlint-disable typescript/no-require-imports -- Expo loads a config plugin as CommonJS. */
const { CodeGenerator, withAppDelegate, withMainApplication, withPlugins } = require('expo/config-plugins');

// Without pings, OkHttp reuses a silently dead HTTP/2 connection until the app restarts.
// Given no Context, the builder has no disk cache.
const ANDROID_CLIENT = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .pingInterval(5, java.util.concurrent.TimeUnit.SECONDS)
        .connectTimeout(5, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

// The Pass's photo is downloaded through this cache, which JavaScript can't empty at sign-out.
const IOS_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, diskPath: nil)';

/** Adds code below the line that matches `anchor`, and throws if Expo's template has no such line. */
const insertAfter = (anchor, newSrc) => (mod) => {
  const placing = { tag: 'floodlit-networking', comment: '//', anchor, offset: 1 };
  const src = mod.modResults.contents;
  mod.modResults.contents = CodeGenerator.mergeContents({ ...placing, src, newSrc }).contents;
  return mod;
};

/** Sets up each platform's HTTP client before React Native starts. */
module.exports = (config) =>
  withPlugins(config, [
    [withMainApplication, insertAfter(/super\.onCreate\(\)/, ANDROID_CLIENT)],
    [withAppDelegate, insertAfter(/let delegate = ReactNativeDelegate\(\)/, IOS_CACHE)],
  ]);
