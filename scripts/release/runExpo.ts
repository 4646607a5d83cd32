import { execFileSync } from "node:child_process";

/** A release's settings, with values that are never contacted. */
export const RELEASE_ENVIRONMENT = {
  HAIRPIN_API_URL: "https://api.example.com",
  GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
};

export function runExpo(...commandArguments: string[]): void {
  execFileSync("npx", ["expo", ...commandArguments], {
    env: { ...process.env, ...RELEASE_ENVIRONMENT, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
