import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TabBarProps extends BottomTabBarProps {
  /** Shown above the tabs, such as the active ride's bar. */
  accessory?: ReactNode;
}

/** Reads each tab's `title` and `tabBarIcon` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  accessory,
}: TabBarProps): ReactElement {
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      {accessory}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const focused = index === state.index;
          const color = focused ? "accent" : "textSecondary";

          function handlePress(): void {
            const event = navigation.emit({
              type: "tabPress",
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={focused}
              onPress={handlePress}
              style={styles.tab}
            >
              {focused && <View style={styles.indicator} />}
              {options?.tabBarIcon?.({ focused, color: colors[color], size: 24 })}
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.background },
  tabs: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: 10, paddingBottom: spacing.sm },
  indicator: { position: "absolute", top: 0, width: 20, height: 2, backgroundColor: colors.accent },
});
