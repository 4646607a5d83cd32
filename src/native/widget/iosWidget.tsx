import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { UpdateWidget, WidgetContent } from "@/services/widget";

import { WIDGET_NAME } from "./widgetName";

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its
 * parameters and @expo/ui only, so the colours repeat src/theme/tokens.ts. `content` is empty while
 * iOS draws a placeholder.
 */
function renderLayout(
  content: Partial<WidgetContent>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  // A tinted home screen gives every opaque colour the same tint, which would hide the texts.
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ all: 14 }),
        // containerBackground has no effect before iOS 17.
        background(isFullColor ? "#161826" : "#00000000"),
        containerBackground("#161826", "widget"),
        widgetURL(content.url || "hairpin://ride"),
      ]}
    >
      <HStack spacing={5}>
        <Image
          systemName="point.topleft.down.curvedto.point.bottomright.up"
          size={13}
          color="#9184d9"
        />
        <Text modifiers={[font({ size: 12 }), foregroundStyle("#d2cefd"), lineLimit(1)]}>
          {content.caption || "Hairpin"}
        </Text>
      </HStack>
      <Spacer minLength={4} />
      <Text
        modifiers={[
          font({ size: 17, weight: "medium" }),
          foregroundStyle("#e9e9ed"),
          lineLimit(2),
          minimumScaleFactor(0.8),
        ]}
      >
        {content.title || ""}
      </Text>
      <Spacer minLength={4} />
      <HStack
        modifiers={[
          frame({ maxWidth: Infinity, minHeight: 44 }),
          background(isFullColor ? "#9184d9" : "#ffffff33"),
          cornerRadius(10),
        ]}
      >
        <Text
          modifiers={[
            font({ size: 15, weight: "semibold" }),
            foregroundStyle(isFullColor ? "#12131e" : "#ffffff"),
            lineLimit(1),
            minimumScaleFactor(0.8),
          ]}
        >
          {content.buttonLabel || ""}
        </Text>
      </HStack>
    </VStack>
  );
}

export function startIosWidget(): UpdateWidget {
  // createWidget stores the layout for the extension, so it runs at every launch.
  const widget = createWidget(WIDGET_NAME, renderLayout);
  return async (content) => widget.updateSnapshot(content);
}
