import type { ReactElement } from "react";

import { useAccountId } from "@/api/ApiContext";
import type { IconName } from "@/components/Icon";
import { OverflowMenu, type MenuItem } from "@/components/OverflowMenu";

import type { Author } from "./queries";
import type { ReportTarget } from "./ReportSheet";
import { useModerationMenu } from "./useModerationMenu";

interface ContentMenuProps extends ReportTarget {
  author: Author | null;
  /** What the author gets instead of Report and Block, such as Edit and Delete. */
  ownItems: readonly MenuItem[];
  label?: string;
  icon?: IconName;
  onBlocked?: (rider: Author) => void;
}

export function ContentMenu({
  contentType,
  contentId,
  author,
  ownItems,
  onBlocked,
  ...menuProps
}: ContentMenuProps): ReactElement {
  const isOwn = useAccountId() === author?.id;
  const { buildMenuItems, reportSheet } = useModerationMenu(onBlocked);
  return (
    <>
      {/* The key closes an open menu when a recycled row receives other content. */}
      <OverflowMenu
        key={contentId}
        items={isOwn ? ownItems : buildMenuItems({ contentType, contentId }, author)}
        {...menuProps}
      />
      {reportSheet}
    </>
  );
}
