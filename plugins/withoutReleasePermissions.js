const path = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const PERMISSIONS = [
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const manifest = {
  $: {
    "xmlns:android": "http://schemas.android.com/apk/res/android",
    "xmlns:tools": "http://schemas.android.com/tools",
  },
  "uses-permission": PERMISSIONS.map((name) => ({
    $: { "android:name": `android.permission.${name}`, "tools:node": "remove" },
  })),
};

/** Strips Android's permissions from release builds only: debug builds need INTERNET for Metro. */
module.exports = function withoutReleasePermissions(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        { manifest }
      );
      return mod;
    },
  ]);
};
