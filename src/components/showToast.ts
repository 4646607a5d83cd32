import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

type ToastTone = "success" | "info" | "error";

const VISIBILITY_MS: Record<ToastTone, number> = { success: 2500, info: 4000, error: 5000 };

export function showToast(message: string, tone: ToastTone = "success"): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}
