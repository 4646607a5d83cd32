import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import type { Option } from "@/components/OptionSheet";

import type { CrewStyle } from "./types";

export const CREW_STYLES = ["touring", "casual", "commute", "track", "offroad"] as const;

export const CREW_STYLE_ICONS: Record<CrewStyle, IconName> = {
  touring: "road-variant",
  casual: "coffee-outline",
  commute: "city-variant-outline",
  track: "flag-checkered",
  offroad: "terrain",
};

export function useCrewStyleOptions(): Option<CrewStyle>[] {
  const { t } = useTranslation();
  return CREW_STYLES.map((value) => ({
    value,
    label: t(`crews.styles.${value}`),
    icon: CREW_STYLE_ICONS[value],
  }));
}
