import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormToggle } from "@/components/FormToggle";
import { useRunningCostsQuery } from "@/features/maintenance/queries";

import type { ListingFormApi } from "./listingSchema";

/** Shown when there is a history to attach, or an attached one to remove. */
export function ServiceHistoryField({ form }: { form: ListingFormApi }): ReactElement | null {
  const { t } = useTranslation();
  const { control } = form;
  const vehicleId = useWatch({ control, name: "vehicleId" });
  const wasAttached = form.formState.defaultValues?.includesServiceHistory;
  const { data: costs } = useRunningCostsQuery(wasAttached ? null : vehicleId);
  if (!wasAttached && !costs?.serviceEntryCount) return null;

  return (
    <FormToggle
      control={control}
      name="includesServiceHistory"
      label={t("maintenance.listing.attach")}
      hint={t("maintenance.listing.attachHint")}
    />
  );
}
