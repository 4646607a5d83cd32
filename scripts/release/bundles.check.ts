import assert from "node:assert/strict";
import { before, describe, it } from "node:test";

import { exportBundle, type Bundle } from "./exportBundle";

const DEVELOPMENT_PATH = /^\/(dev|e2e|benchmarks|scripts|src\/testing)\/|\.test\.tsx?$/;
const UNUSED_INDEX_PATH = /\/(react-native-paper\/lib\/module|zod\/v4\/core)\/index\.js$/;
const WIDGET_LIBRARIES = {
  android: "/node_modules/react-native-android-widget/",
  ios: "/node_modules/expo-widgets/",
};

for (const platform of ["android", "ios"] as const) {
  describe(`the ${platform} bundle`, () => {
    let bundle: Bundle;

    before(() => {
      bundle = exportBundle(platform);
    });

    it("holds the app and its native services", () => {
      assert.ok(bundle.sourcePaths.includes("/src/App.tsx"));
      assert.ok(bundle.sourcePaths.includes("/src/native/createNativeServices.ts"));
    });

    it("holds its own widget library only", () => {
      assert.deepEqual(
        Object.values(WIDGET_LIBRARIES).filter((library) =>
          bundle.sourcePaths.some((path) => path.includes(library)),
        ),
        [WIDGET_LIBRARIES[platform]],
      );
    });

    it("holds neither all of Paper's components nor Zod 4", () => {
      assert.deepEqual(
        bundle.sourcePaths.filter((path) => UNUSED_INDEX_PATH.test(path)),
        [],
      );
    });

    it("holds no development or test code", () => {
      assert.deepEqual(
        bundle.sourcePaths.filter((path) => DEVELOPMENT_PATH.test(path)),
        [],
      );
    });
  });
}
