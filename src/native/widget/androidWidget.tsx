import type { ReactElement } from "react";
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
} from "react-native-android-widget";

import { getWidgetContent } from "@/features/widget/getWidgetContent";
import { i18n } from "@/locales/i18n";
import type { Database } from "@/services/database";
import type { UpdateWidget, WidgetContent } from "@/services/widget";
import { DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";
import { migrateDatabase } from "@/storage/migrateDatabase";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { WIDGET_NAME } from "./widgetName";

const STORAGE_KEY = "widgetContent";
const MIN_TWO_LINE_HEIGHT_DP = 150;
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="8 8 34 34">
<path d="M13 37h17a6 6 0 0 0 0-12H19a6 6 0 0 1 0-12h10" fill="none"
 stroke="${colors.onAccentSurface}" stroke-width="3.6" stroke-linecap="round"/>
<circle cx="35.5" cy="13" r="2.6" fill="${colors.accent}"/></svg>`;

/** The library calls components as plain functions: no hooks, fragments or React Native views. */
function renderLayout(content: WidgetContent, { height }: WidgetInfo): ReactElement {
  const { caption, title, buttonLabel, url } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${caption}, ${title}, ${buttonLabel}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: spacing.md,
        borderRadius: 22,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center" }}>
        <SvgWidget svg={LOGO_SVG} style={{ width: 18, height: 18, marginRight: spacing.xs }} />
        <TextWidget
          text={caption}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 12, color: colors.onAccentSurface }}
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: "match_parent", justifyContent: "center" }}>
        <TextWidget
          text={title}
          maxLines={height >= MIN_TWO_LINE_HEIGHT_DP ? 2 : 1}
          truncate="END"
          style={{ fontSize: 17, fontWeight: "500", color: colors.text }}
        />
      </FlexWidget>
      <FlexWidget
        style={{
          width: "match_parent",
          height: sizes.touchTarget,
          alignItems: "center",
          justifyContent: "center",
          borderRadius: radii.card,
          backgroundColor: colors.accent,
        }}
      >
        <TextWidget
          text={buttonLabel}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 15, fontWeight: "600", color: colors.onAccent }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function startAndroidWidget(database: Database): UpdateWidget {
  // Android runs this without the app's UI when a widget is added or resized, and after a reboot.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    await migrateDatabase(database);
    const storedContent = await readValue<WidgetContent>(database, DEVICE_OWNER_ID, STORAGE_KEY);
    renderWidget(renderLayout(storedContent ?? getWidgetContent(null, i18n.t), widgetInfo));
  });

  return async (content) => {
    await writeValue(database, DEVICE_OWNER_ID, STORAGE_KEY, content);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderLayout(content, widgetInfo),
    });
  };
}
