import { randomUUID } from "expo-crypto";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";
import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { useErrorMessage } from "@/api/useErrorMessage";
import { MessageComposer } from "@/components/MessageComposer";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { createTextSchema } from "@/utils/createTextSchema";
import { formatNumber } from "@/utils/formatNumber";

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

  function sendComment(): void {
    if (unconfirmedRequest.current?.body !== body) {
      unconfirmedRequest.current = { id: randomUUID(), body };
    }
    mutate(unconfirmedRequest.current, { onSuccess: handleSent });
  }

  const errorMessage = isTooLong
    ? t("community.comments.tooLong", { max: formatNumber(LIMITS.MAX_COMMENT_LENGTH) })
    : error && getErrorMessage(error);

  return (
    <MessageComposer
      value={text}
      onChangeText={setText}
      placeholder={t("community.comments.placeholder")}
      sendLabel={t("community.comments.send")}
      canSend={isOnline && !isPending && body !== "" && !isTooLong}
      onSend={() => requireAccount(sendComment)}
      error={errorMessage}
    />
  );
}
