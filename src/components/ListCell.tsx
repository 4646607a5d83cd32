import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";

type ListCellProps = ComponentProps<typeof View> & { index: number };

/**
 * A FlashList's `CellRendererComponent`. Layout events arrive asynchronously, and FlashList throws
 * on one whose index a shrunken list no longer has (Shopify/flash-list#2291). This cell sends each
 * event to its current handler, and none once it is unmounted.
 */
export function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  const handleLayout = (event: LayoutChangeEvent): void => currentHandler.current?.(event);
  return <View {...viewProps} onLayout={handleLayout} />;
}
