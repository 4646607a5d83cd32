/* eslint-disable @typescript-eslint/no-require-imports -- both libraries can throw on import */
import { requireOptionalNativeModule } from "expo";
import { Platform, TurboModuleRegistry } from "react-native";

import type { Database } from "@/services/database";
import type { UpdateWidget } from "@/services/widget";

/**
 * Registers Android's widget task, so the entry point must call this while it is being evaluated.
 * A build without the native module runs without a widget. A release bundle drops the branch of the
 * other platform, together with its library.
 */
export function startWidget(database: Database): UpdateWidget {
  if (Platform.OS === "android" && TurboModuleRegistry.get("AndroidWidget")) {
    const { startAndroidWidget } = require("./androidWidget") as typeof import("./androidWidget");
    return startAndroidWidget(database);
  }
  if (Platform.OS === "ios" && requireOptionalNativeModule("ExpoWidgets")) {
    const { startIosWidget } = require("./iosWidget") as typeof import("./iosWidget");
    return startIosWidget();
  }
  return async () => undefined;
}
