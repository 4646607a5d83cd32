import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { colors, radii, spacing } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /** Asks before closing, and disables the swipe down. */
  isDirty?: boolean;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  /**
   * Mounted only while the sheet is open. It sees UiProvider's contexts, not the screen's. Keep an
   * input's text in state inside the children, or use FormInput: props from outside arrive one
   * render late, which breaks the composition of Korean syllables.
   */
  children: ReactNode;
}

/** As tall as its content, which scrolls. It hides while another screen covers its own. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  // BottomSheetModal plays its closing animation after it is unmounted.
  return isOpen && isFocused ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  isDirty = false,
  footer,
  children,
}: Omit<SheetProps, "isOpen">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.lg;
  const modalRef = useRef<BottomSheetModal>(null);
  // Null after unmounting, so that a closing sheet's late events cannot close a reopened one.
  const handlersRef = useRef<{ close: () => void; requestClose: () => void } | null>(null);

  async function confirmAndClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  useLayoutEffect(() => {
    handlersRef.current = { close: onClose, requestClose: () => void confirmAndClose() };
    return () => {
      handlersRef.current = null;
    };
  });

  const requestClose = useCallback(() => handlersRef.current?.requestClose(), []);
  const handleDismiss = useCallback(() => handlersRef.current?.close(), []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      // A pressBehavior of 0 keeps the sheet open, so that requestClose decides.
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={0}
        onPress={requestClose}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={t("common.dismiss")}
      />
    ),
    [requestClose, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default of true merges the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      enablePanDownToClose={!isDirty}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={styles.dialog}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: footer ? footerHeight + spacing.md : bottomPadding },
            ]}
          >
            {title ? (
              <View style={styles.titleRow}>
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t("common.close")} onPress={requestClose} />
              </View>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
        {/* The sheet takes its height from the scroll content, so the footer overlaps its padding. */}
        {footer ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

// The library's own background and handle announce themselves in English.
function SheetBackground(): ReactElement {
  return <View style={styles.background} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    borderTopWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  dialog: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -10,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
