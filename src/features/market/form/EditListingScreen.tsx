import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/showToast";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";
import { useLatestFormValues } from "@/hooks/useLatestFormValues";
import { createFormResolver } from "@/utils/createFormResolver";

import { useUpdateListingMutation } from "../mutations";
import type { Listing } from "../types";
import { ListingForm } from "./ListingForm";
import {
  convertListingToValues,
  listingSchema,
  type ListingFormOutput,
  type ListingFormValues,
} from "./listingSchema";

export function EditListingScreen({ listing }: { listing: Listing }): ReactElement {
  const { t, i18n } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const { mutateAsync: updateListing } = useUpdateListingMutation(listing.id);
  const form = useForm<ListingFormValues, unknown, ListingFormOutput>({
    resolver: createFormResolver(listingSchema),
    defaultValues: convertListingToValues(listing, i18n.language),
  });
  useLatestFormValues(form, listing, (latest) => convertListingToValues(latest, i18n.language));
  const { allowLeave } = useDiscardPrompt(form.formState.isDirty);

  function handleSaved(): void {
    showToast(t("market.form.saved"));
    allowLeave();
    goBackIfFocused();
  }

  return (
    <ListingForm
      form={form}
      formKey={`listing.${listing.id}`}
      title={t("market.form.editTitle")}
      submitLabel={t("common.save")}
      onSave={updateListing}
      onSaved={handleSaved}
    />
  );
}
