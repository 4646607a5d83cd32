import { createDeviceStore } from "./createDeviceStore";

export const browserStore = createDeviceStore("browser", { url: "" });

/** Records the URL, which the preview's controls show as a link. */
export async function openUrl(url: string): Promise<void> {
  browserStore.setState({ url });
}
