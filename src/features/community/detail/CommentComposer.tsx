import { randomUUID } from "expo-crypto";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/client";
import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { useErrorMessage } from "@/api/useErrorMessage";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextBox } from "@/components/TextBox";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { sizes, spacing } from "@/theme/tokens";
import { createTextSchema } from "@/utils/createTextSchema";

import { useCreateCommentMutation } from "../mutations";

const commentSchema = createTextSchema({ max: LIMITS.MAX_COMMENT_LENGTH });

interface CommentComposerProps {
  postId: string;
  onSent: () => void;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
  const [text, setText] = useState("");
  const { mutate, isPending, error } = useCreateCommentMutation(postId);
  // Sending the same text again reuses its id, so the server stores one comment.
  const unconfirmedRequest = useRef<Schemas["CreateCommentRequest"] | null>(null);
  const body = text.trim();
  const isTooLong = !commentSchema.safeParse(body).success;
  useDiscardPrompt(body !== "");

  function handleSent(): void {
    unconfirmedRequest.current = null;
    // The rider may have typed on while the request was in flight.
    setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
    onSent();
  }

  function send(): void {
    if (unconfirmedRequest.current?.body !== body) {
      unconfirmedRequest.current = { id: randomUUID(), body };
    }
    mutate(unconfirmedRequest.current, { onSuccess: handleSent });
  }

  const errorMessage = isTooLong
    ? t("community.comments.tooLong", { max: LIMITS.MAX_COMMENT_LENGTH })
    : error && getErrorMessage(error);

  return (
    <>
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      <View style={styles.row}>
        <TextBox
          multiline
          aria-label={t("community.comments.placeholder")}
          placeholder={t("community.comments.placeholder")}
          value={text}
          onChangeText={setText}
          invalid={isTooLong}
          containerStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t("community.comments.send")}
          disabled={!isOnline || isPending || body === "" || isTooLong}
          onPress={() => requireAccount(send)}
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
