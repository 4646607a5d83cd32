import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/showToast";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import type { Draft } from "@/hooks/useDraftStorage";
import { useFormDraft } from "@/hooks/useFormDraft";
import { createFormResolver } from "@/utils/createFormResolver";

import { useCreateListingMutation } from "../mutations";
import type { Listing } from "../types";
import { ListingForm } from "./ListingForm";
import { listingSchema, type ListingFormOutput, type ListingFormValues } from "./listingSchema";

interface ListingDraftEditorProps {
  accountId: string;
  draftKey: string;
  storedDraft: Draft<ListingFormValues> | null;
  /** The form without a draft. */
  initialValues: ListingFormValues;
}

export function ListingDraftEditor({
  accountId,
  draftKey,
  storedDraft,
  initialValues,
}: ListingDraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation({
    title: t("market.form.discardTitle"),
    message: t("market.form.discardMessage"),
  });
  const { releasePhotos } = useFormPhotos([]);
  const { mutateAsync: createListing } = useCreateListingMutation();
  const form = useForm<ListingFormValues, unknown, ListingFormOutput>({
    resolver: createFormResolver(listingSchema),
    defaultValues: storedDraft?.values ?? initialValues,
  });
  const { hasDraft, publishDraft, clearDraft } = useFormDraft(form, {
    accountId,
    storageKey: draftKey,
    storedDraft,
    initialValues,
    idConflictCode: "listing_id_conflict",
  });

  function handlePublished(listing: Listing): void {
    clearDraft();
    showToast(t("market.form.published"));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("ListingDetail", { listingId: listing.id }));
    }
  }

  async function confirmAndDiscard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    void releasePhotos(form.getValues("photos"));
    clearDraft();
  }

  return (
    <ListingForm
      isDraft
      form={form}
      formKey={draftKey}
      title={t("market.sell")}
      subtitle={hasDraft ? t("market.form.draftSaved") : undefined}
      submitLabel={t("market.form.publish")}
      actions={
        hasDraft && (
          <IconButton
            icon="trash-can-outline"
            label={t("market.form.discardDraft")}
            onPress={() => void confirmAndDiscard()}
          />
        )
      }
      onSave={(request) => publishDraft((id) => createListing({ ...request, id }))}
      onSaved={handlePublished}
    />
  );
}
