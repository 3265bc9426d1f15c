const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** By tag, what libraries would add to the manifest when Gradle merges theirs with it. */
const UNWANTED = {
  // expo-camera asks Google Play to download ML Kit at install. Pegline links none of it.
  'meta-data': 'com.google.mlkit.vision.DEPENDENCIES',
  // This would serve the widget's picture to any app. With the patch in `patches/`, widgets draw without it.
  provider: 'com.reactnativeandroidwidget.RNWidgetImageProvider',
};

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, name] of Object.entries(UNWANTED)) {
      const others = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[tag] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return mod;
  });
