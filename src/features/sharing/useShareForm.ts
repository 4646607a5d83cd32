import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { postSchema } from "@/features/community/compose/postSchema";
import type { RideDetail } from "@/features/rides/types";
import { createFormResolver } from "@/utils/createFormResolver";

const shareSchema = postSchema.pick({ title: true, body: true }).extend({
  excludedPhotoIds: z.array(z.string()),
  showRoute: z.boolean(),
});

export type ShareValues = z.infer<typeof shareSchema>;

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
    resolver: createFormResolver(shareSchema),
    values: {
      title: title ?? defaultTitle,
      body: story ?? "",
      excludedPhotoIds: [],
      showRoute: false,
    },
    resetOptions: { keepDirtyValues: true },
  });
}
