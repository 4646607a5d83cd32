import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { FormChips } from "@/components/FormChips";
import { FormInput } from "@/components/FormInput";

import { ACCIDENT_DECLARATIONS, type ListingFormApi } from "./listingSchema";
import { ServiceHistoryField } from "./ServiceHistoryField";

export function ConditionFields({ form }: { form: ListingFormApi }): ReactElement {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const [declaration, history] = useWatch({
    control,
    name: ["accidentDeclaration", "accidentHistory"],
  });

  // The form revalidates only the edited field, but the declaration decides this one's rule.
  useEffect(() => {
    if (declaration === "none") void trigger("accidentHistory");
  }, [declaration, trigger]);

  return (
    <>
      <FormChips
        control={control}
        name="accidentDeclaration"
        label={t("market.fields.accident")}
        hint={t("market.form.accidentHint")}
        options={ACCIDENT_DECLARATIONS.map((value) => ({
          value,
          label: t(`market.form.declarations.${value}`),
        }))}
      />
      {/* Text that would be published stays in view under either declaration. */}
      {(declaration === "repaired" || history !== "") && (
        <FormInput
          control={control}
          name="accidentHistory"
          label={t("market.fields.accidentHistory")}
          placeholder={t("market.form.accidentPlaceholder")}
          characterLimit={LIMITS.MAX_LISTING_HISTORY_LENGTH}
          multiline
        />
      )}
      <ServiceHistoryField form={form} />
      <FormInput
        control={control}
        name="maintenanceNotes"
        label={t("market.form.optional", { label: t("market.fields.maintenance") })}
        placeholder={t("market.form.maintenancePlaceholder")}
        characterLimit={LIMITS.MAX_LISTING_HISTORY_LENGTH}
        multiline
      />
      <FormInput
        control={control}
        name="description"
        label={t("market.form.optional", { label: t("market.fields.description") })}
        placeholder={t("market.form.descriptionPlaceholder")}
        characterLimit={LIMITS.MAX_LISTING_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
