import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

interface FullScreenOverlayProps {
  /** The name that screen readers announce. */
  label: string;
  onClose: () => void;
  /** It sees the contexts above UiProvider, not the screen's. */
  children: ReactNode;
}

/** Covers the screen and its sheets. Unlike React Native's Modal, it stays under dialogs and toasts. */
export function FullScreenOverlay({
  label,
  onClose,
  children,
}: FullScreenOverlayProps): ReactElement | null {
  const isFocused = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  if (!isFocused) return null;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
