import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useTranslation } from "react-i18next";

import { materialTheme } from "@/theme/materialTheme";
import { colors } from "@/theme/tokens";
import { useIsOnline } from "@/api/connectivity";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { ConfirmationProvider } from "./ConfirmationProvider";
import { ToastHost } from "./ToastHost";

/**
 * Mount it inside the navigation, query and services providers, because sheets render here and not
 * under the screen that opens them. Toasts cover dialogs, and dialogs cover sheets.
 */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  // Here and not in OfflineBanner, of which every mounted screen has one.
  useAnnouncement(useIsOnline() ? null : t("common.offlineBanner"));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={materialTheme}>
            <ConfirmationProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ConfirmationProvider>
          </PaperProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
