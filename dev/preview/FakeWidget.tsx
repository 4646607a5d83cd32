import type { ReactElement } from "react";
import { useStore } from "zustand";
import { WidgetPicture } from "@/features/widget/WidgetPicture";

import { linkStore } from "./device/links";
import { widgetStore } from "./device/widget";

export function FakeWidget({ onOpen }: { onOpen?(): void }): ReactElement | null {
  const { content } = useStore(widgetStore);
  if (!content) return null;

  function openApp(url: string): void {
    linkStore.setState({ url });
    onOpen?.();
  }

  return (
    <div className="home-screen">
      <button className="widget" onClick={() => openApp(content.url)}>
        <WidgetPicture content={content} />
      </button>
    </div>
  );
}
