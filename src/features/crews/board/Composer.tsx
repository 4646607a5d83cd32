import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextBox } from "@/components/TextBox";
import { sizes, spacing } from "@/theme/tokens";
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

  return (
    <>
      {isTooLong && (
        <Text variant="caption" color="danger" role="alert">
          {t("crews.board.tooLong", {
            length: formatNumber(characterCount),
            max: formatNumber(LIMITS.MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <View style={styles.row}>
        <TextBox
          multiline
          aria-label={t("crews.board.input")}
          placeholder={t("crews.board.input")}
          value={text}
          onChangeText={changeText}
          invalid={isTooLong}
          containerStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={t("crews.board.send")}
          disabled={characterCount === 0 || isTooLong || !isOnline}
          onPress={sendMessage}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  box: { flex: 1 },
  input: { maxHeight: 120 },
  send: { width: sizes.control, height: sizes.control },
});
