import type { ReactElement, ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { FormNumberInput } from "@/components/FormNumberInput";
import { FormSelect } from "@/components/FormSelect";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { SubmitButton } from "@/components/SubmitButton";
import { FormPhotoField } from "@/features/photos/form/FormPhotoField";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useRegionOptions } from "@/hooks/useRegionOptions";
import { spacing } from "@/theme/tokens";

import type { Listing, ListingRequest } from "../types";
import { ConditionFields } from "./ConditionFields";
import { buildListingRequest, type ListingFormApi } from "./listingSchema";
import { ModelFields } from "./ModelFields";
import { PriceField } from "./PriceField";

interface ListingFormProps {
  form: ListingFormApi;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  submitLabel: string;
  /** Identifies the form across launches. */
  formKey: string;
  isDraft?: boolean;
  onSave: (request: ListingRequest) => Promise<Listing>;
  /** Leaves the screen. */
  onSaved: (listing: Listing) => void;
}

export function ListingForm({
  form,
  submitLabel,
  formKey,
  isDraft,
  onSave,
  onSaved,
  ...screenProps
}: ListingFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const regionOptions = useRegionOptions();
  const { control } = form;
  const { errors } = useFormState({ control });
  const photos = useWatch({ control, name: "photos" });
  const { submitPhotos } = useFormPhotos(photos);
  const submission = useFormSubmit(form, async (output) =>
    onSaved(await submitPhotos((photoIds) => onSave(buildListingRequest(output, photoIds)))),
  );
  // The form is long, and an invalid field that takes no focus can be out of view.
  const hasFieldErrors = Object.keys(errors).length > 0;

  return (
    <Screen
      {...screenProps}
      backIcon="close"
      footer={
        <>
          {hasFieldErrors && <Notice plain tone="danger" message={t("market.form.checkFields")} />}
          <SubmitButton label={submitLabel} submission={submission} disabled={!isOnline} />
        </>
      }
    >
      <FormPhotoField
        control={control}
        name="photos"
        label={t("market.fields.photos")}
        hint={t(photos.length > 1 ? "market.form.photoOrderHint" : "market.form.photosHint")}
        maxCount={LIMITS.MAX_LISTING_PHOTOS}
        formKey={formKey}
        isKeptInDraft={isDraft}
      />

      <SectionHeading title={t("market.form.sections.bike")} />
      <ModelFields form={form} />
      <View style={styles.row}>
        <FormNumberInput
          control={control}
          name="year"
          label={t("market.fields.year")}
          style={styles.year}
        />
        <FormNumberInput
          control={control}
          name="mileageKm"
          label={t("market.fields.mileage")}
          unit={t("common.units.km")}
          style={styles.mileage}
        />
      </View>

      <SectionHeading title={t("market.form.sections.offer")} />
      <PriceField form={form} />
      <FormSelect
        control={control}
        name="region"
        label={t("common.region")}
        options={regionOptions}
      />

      <SectionHeading title={t("market.form.sections.condition")} />
      <ConditionFields form={form} />
      <Notice plain icon="earth" message={t("market.form.publicNotice")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  year: { flex: 2, minWidth: 0 },
  mileage: { flex: 3, minWidth: 0 },
});
