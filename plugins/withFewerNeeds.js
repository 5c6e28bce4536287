const { withAndroidManifest } = require('expo/config-plugins');

/** Narrows what the libraries' permissions would otherwise ask of a phone. */
module.exports = function withFewerNeeds(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    // The app writes no shared storage. The picker insists on it for the camera up to Android 9.
    manifest['uses-permission'].find(({ $ }) =>
      $['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'),
    ).$['android:maxSdkVersion'] = '28';
    // The camera's permission alone would hide the app in the store from devices without one.
    manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return mod;
  });
};
