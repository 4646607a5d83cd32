import { createDeviceStore } from "./createDeviceStore";

const settingsStore = createDeviceStore("settings", { openCount: 0 });

export async function openSettings(): Promise<void> {
  settingsStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
}
