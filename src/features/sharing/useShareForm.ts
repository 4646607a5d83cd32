import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import type { RideDetail } from "@/features/rides/types";
import { createFormResolver } from "@/utils/createFormResolver";
import { createTextSchema } from "@/utils/createTextSchema";

const SHARE_SCHEMA = z.object({
  title: createTextSchema({ min: 1, max: LIMITS.MAX_POST_TITLE_LENGTH }),
  body: createTextSchema({ max: LIMITS.MAX_POST_BODY_LENGTH }),
  excludedPhotoIds: z.array(z.string()),
  showRoute: z.boolean(),
});

export type ShareValues = z.infer<typeof SHARE_SCHEMA>;

/** Starts from the rider's own title and story, and follows them until a field is edited. */
export function useShareForm({
  title,
  story,
  vehicleName,
}: RideDetail): UseFormReturn<ShareValues> {
  const { t } = useTranslation();
  // The ride's own default, such as "Sunday morning ride", would publish when it started.
  const defaultTitle = vehicleName
    ? t("sharing.defaultTitle", { vehicleName })
    : t("sharing.defaultTitleWithoutVehicle");

  return useForm<ShareValues>({
    resolver: createFormResolver(SHARE_SCHEMA),
    values: {
      title: title ?? defaultTitle,
      body: story ?? "",
      excludedPhotoIds: [],
      showRoute: false,
    },
    resetOptions: { keepDirtyValues: true },
  });
}
