import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextBox } from "./TextBox";

interface MessageComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the input's accessible name. */
  placeholder: string;
  sendLabel: string;
  canSend: boolean;
  onSend: () => void;
  /** Translated text, shown above the input. */
  error?: string | null;
}

/** A growing input with a send button. As a Screen's `footer` it follows the keyboard. */
export function MessageComposer({
  sendLabel,
  canSend,
  onSend,
  error,
  ...inputProps
}: MessageComposerProps): ReactElement {
  useAnnouncement(error);
  return (
    <>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      <View style={styles.row}>
        <TextBox
          {...inputProps}
          multiline
          aria-label={inputProps.placeholder}
          invalid={Boolean(error)}
          containerStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={sendLabel}
          disabled={!canSend}
          onPress={onSend}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  box: { flex: 1 },
  input: { maxHeight: 120 },
  sendButton: { width: sizes.control, height: sizes.control },
});
