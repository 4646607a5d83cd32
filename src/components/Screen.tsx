import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "@/api/connectivity";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { colors, spacing } from "@/theme/tokens";

import { OfflineBanner } from "./OfflineBanner";
import { TopBar } from "./TopBar";

interface ScreenProps {
  /** Without a title there is no top bar. An empty title leaves the back button. */
  title?: string;
  /** A line above the title, such as a greeting. */
  overline?: string;
  subtitle?: string;
  /** The style of a tab's root screen: a large title and no back button. */
  largeTitle?: boolean;
  /** IconButtons or an OverflowMenu, at the end of the top bar. */
  actions?: ReactNode;
  backIcon?: "chevron-left" | "close";
  /** Replaces `navigation.goBack()`. */
  onBack?: () => void;
  /** Stays above the content: segments, a search input, chips. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the main action or a composer. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a PagedList does. */
  scrollable?: boolean;
  /** Adds page padding and gaps between children. Defaults to `scrollable`. */
  padded?: boolean;
  /** Enables pull to refresh on a scrollable screen. Return a promise to keep the spinner. */
  onRefresh?: () => unknown;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  largeTitle = false,
  header,
  footer,
  scrollable = true,
  padded = scrollable,
  onRefresh,
  children,
  testID,
  ...topBarProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControlProps = usePullToRefresh(onRefresh);
  // Offline, the banner lies between the title and the header.
  const isHeaderUnderLargeTitle = useIsOnline() && largeTitle;

  const footerView = footer ? (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}
    >
      {title !== undefined && <TopBar title={title} large={largeTitle} {...topBarProps} />}
      <OfflineBanner />
      {header ? (
        <View style={[styles.header, isHeaderUnderLargeTitle && styles.headerUnderLargeTitle]}>
          {header}
        </View>
      ) : null}
      {scrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, padded && styles.padded]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  headerUnderLargeTitle: { paddingTop: spacing.xs },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
