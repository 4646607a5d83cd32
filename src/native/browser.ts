import { openBrowserAsync } from "expo-web-browser";

import { colors } from "@/theme/tokens";

/** Opens a Custom Tab on Android and a Safari view on iOS. */
export async function openUrl(url: string): Promise<void> {
  // Android would hand any other scheme to whichever app claims it.
  if (!/^https?:\/\//i.test(url)) throw new Error("url must start with http:// or https://");
  await openBrowserAsync(url, { toolbarColor: colors.background, controlsColor: colors.accent });
}
