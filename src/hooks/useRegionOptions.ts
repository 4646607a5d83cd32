import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/client";

export type Region = Schemas["Region"];

/** In display order: neighbours stay together. `common.regions` translates them. */
export const REGIONS = [
  "seoul",
  "gyeonggi",
  "incheon",
  "gangwon",
  "daejeon",
  "sejong",
  "chungbuk",
  "chungnam",
  "busan",
  "daegu",
  "ulsan",
  "gyeongbuk",
  "gyeongnam",
  "gwangju",
  "jeonbuk",
  "jeonnam",
  "jeju",
] as const satisfies readonly Region[];

/** The options of a region picker: a FormSelect, Select or OptionSheet. */
export function useRegionOptions(): { value: Region; label: string }[] {
  const { t } = useTranslation();
  return REGIONS.map((value) => ({ value, label: t(`common.regions.${value}`) }));
}
