import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { before, describe, it } from "node:test";

import { AndroidConfig } from "expo/config-plugins";
import { parse as parsePlist } from "plist";

import { WIDGET_NAME } from "@/native/widget/widgetName";

import { RELEASE_ENVIRONMENT, runExpo } from "./runExpo";

const ANDROID_RESOURCES = "android/app/src/main/res";
const IOS_WIDGET_TARGET = "ios/ExpoWidgetsTarget";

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

  it("has the widget, with a preview image", async () => {
    const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await readManifest(),
    );

    assert.ok(
      receiver.some(({ $: attributes }) => attributes["android:name"] === `.widget.${WIDGET_NAME}`),
    );
    assert.ok(existsSync(`${ANDROID_RESOURCES}/drawable/${WIDGET_NAME.toLowerCase()}_preview.png`));
  });

  it("describes the widget in English and Korean", () => {
    const readStrings = (directory: string) =>
      readFileSync(`${ANDROID_RESOURCES}/${directory}/strings.xml`, "utf8");

    assert.match(readStrings("values"), /_description"[^>]*>@string\/widget_description</);
    assert.match(readStrings("values"), /"widget_description">Open Ride/);
    assert.match(readStrings("values-b+ko"), /"widget_description">"[가-힣]/);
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

  it("has the widget", () => {
    assert.ok(
      readFileSync(`${IOS_WIDGET_TARGET}/index.swift`, "utf8").includes(`${WIDGET_NAME}()`),
    );
  });

  it("translates the widget's description", () => {
    assert.match(
      readFileSync(`${IOS_WIDGET_TARGET}/ko.lproj/Localizable.strings`, "utf8"),
      /^"Open Ride.*" = "[가-힣]/,
    );
    assert.match(
      readFileSync("ios/Hairpin.xcodeproj/project.pbxproj", "utf8"),
      /path = "?ko\.lproj\/Localizable\.strings/,
    );
  });

  it("shares an app group with the widget, and has no push entitlement", () => {
    const expected = { "com.apple.security.application-groups": ["group.app.hairpin.rider"] };

    assert.deepEqual(readPlist("ios/Hairpin/Hairpin.entitlements"), expected);
    assert.deepEqual(readPlist(`${IOS_WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`), expected);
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
