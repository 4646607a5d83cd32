import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuItemList } from "@/components/OverflowMenu";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useModerationMenu } from "@/features/moderation/useModerationMenu";

import type { Message } from "../types";

interface MessageMenuProps {
  /** Null closes the menu. */
  message: Message | null;
  onClose: () => void;
}

/** Report and Block for another rider's message, whose text can be selected and copied here. */
export function MessageMenu({ message, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { buildMenuItems, reportSheet } = useModerationMenu();
  return (
    <>
      {message && (
        <Sheet
          isOpen
          title={message.author?.nickname ?? t("moderation.deletedRider")}
          onClose={onClose}
        >
          <Text selectable color="textSecondary">
            {message.text}
          </Text>
          <MenuItemList
            items={buildMenuItems(
              { contentType: "crew_message", contentId: message.id },
              message.author,
            )}
            onClose={onClose}
          />
        </Sheet>
      )}
      {reportSheet}
    </>
  );
}
