const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** expo-camera's manifest asks Google Play to download ML Kit at install. Pegline links none of it. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': name, 'tools:node': 'remove' } },
    ];
    return mod;
  });
