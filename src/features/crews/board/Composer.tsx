import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { MessageComposer } from "@/components/MessageComposer";
import { countCharacters } from "@/utils/createTextSchema";
import { formatNumber } from "@/utils/formatNumber";

import { useCrewChat } from "../CrewChatContext";

export function Composer({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useCrewChat();
  const isOnline = useIsOnline();
  // Local state: a value that arrives a render late breaks the composition of Korean syllables.
  const [text, setText] = useState(() => outbox.store.getState().draftsByCrewId[crewId] ?? "");
  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > LIMITS.MAX_MESSAGE_LENGTH;

  function changeText(value: string): void {
    setText(value);
    outbox.saveDraft(crewId, value);
  }

  function sendMessage(): void {
    outbox.sendMessage(crewId, text.trim());
    changeText("");
  }

  const lengthError = t("crews.board.tooLong", {
    length: formatNumber(characterCount),
    max: formatNumber(LIMITS.MAX_MESSAGE_LENGTH),
  });
  return (
    <MessageComposer
      value={text}
      onChangeText={changeText}
      placeholder={t("crews.board.input")}
      sendLabel={t("crews.board.send")}
      canSend={characterCount > 0 && !isTooLong && isOnline}
      onSend={sendMessage}
      error={isTooLong ? lengthError : null}
    />
  );
}
