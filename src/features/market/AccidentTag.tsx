import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/Tag";

import type { AccidentDeclaration } from "./types";

export function AccidentTag({ declaration }: { declaration: AccidentDeclaration }): ReactElement {
  const { t } = useTranslation();
  const tone = declaration === "none" ? "success" : "warning";
  return <Tag tone={tone} label={t(`market.accidentTags.${declaration}`)} />;
}
