import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/utils/mapProjection";

/** Returns a view's size, which is null until its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A view on a covered screen can report a size of zero.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return [size, handleLayout];
}
