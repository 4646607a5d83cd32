import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import type { MenuItem } from "@/components/OverflowMenu";
import { useRequireAccount } from "@/hooks/useRequireAccount";

import type { Author } from "./queries";
import { ReportSheet, type ReportTarget } from "./ReportSheet";
import { useBlockItem } from "./useBlockItem";

interface ModerationMenu {
  /** Report and Block, for content that is not the rider's own. */
  buildMenuItems: (target: ReportTarget, author: Author | null) => MenuItem[];
  /** Render it beside the menu. */
  reportSheet: ReactElement | null;
}

/** For a menu that opens another way than ContentMenu's button, such as by a long press. */
export function useModerationMenu(onBlocked?: (rider: Author) => void): ModerationMenu {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requireAccount = useRequireAccount();
  const createBlockItem = useBlockItem(onBlocked);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function buildMenuItems(target: ReportTarget, author: Author | null): MenuItem[] {
    const reportItem: MenuItem = {
      label: t("moderation.report.action"),
      icon: "flag-outline",
      disabled: !isOnline,
      onPress: () => requireAccount(() => setReportTarget(target)),
    };
    return author ? [reportItem, createBlockItem(author)] : [reportItem];
  }

  return {
    buildMenuItems,
    reportSheet: reportTarget && (
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    ),
  };
}
