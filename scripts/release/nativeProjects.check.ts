import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { before, describe, it } from "node:test";

import { AndroidConfig } from "expo/config-plugins";
import { parse as parsePlist } from "plist";

import { RELEASE_ENVIRONMENT, runExpo } from "./runExpo";

function readManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    "android/app/src/main/AndroidManifest.xml",
  );
}

function readPlist(path: string) {
  return parsePlist(readFileSync(path, "utf8")) as Record<string, unknown>;
}

before(() => runExpo("prebuild", "--clean", "--no-install"));

describe("the Android project", () => {
  it("asks for foreground location, and for nothing that the app does not use", async () => {
    const { manifest } = await readManifest();
    const permissions = (manifest["uses-permission"] ?? [])
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    assert.deepEqual(permissions.sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("carries the Maps key", async () => {
    assert.equal(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        await readManifest(),
        "com.google.android.geo.API_KEY",
      ),
      RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_KEY,
    );
  });

  it("is excluded from cloud backups", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    assert.equal(application.$["android:allowBackup"], "false");
  });
});

describe("the iOS project", () => {
  it("runs in the background for location only", () => {
    assert.deepEqual(readPlist("ios/Hairpin/Info.plist").UIBackgroundModes, ["location"]);
  });

  it("asks for when-in-use location, and for nothing that the app does not use", () => {
    const keys = Object.keys(readPlist("ios/Hairpin/Info.plist"));

    assert.deepEqual(keys.filter((key) => key.endsWith("UsageDescription")).sort(), [
      "NSCameraUsageDescription",
      // expo-dev-launcher removes this one from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("carries the Maps key", () => {
    assert.equal(
      readPlist("ios/Hairpin/Info.plist").GMSApiKey,
      RELEASE_ENVIRONMENT.GOOGLE_MAPS_IOS_KEY,
    );
  });
});
