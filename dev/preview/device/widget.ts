import type { UpdateWidget, WidgetContent } from "@/services/widget";

import { createDeviceStore } from "./createDeviceStore";

export const widgetStore = createDeviceStore<{ content: WidgetContent | null }>("widget", {
  content: null,
});

export const updateWidget: UpdateWidget = async (content) => void widgetStore.setState({ content });
