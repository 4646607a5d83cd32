import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/errors";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/showToast";
import { useFormPhotos } from "@/features/photos/form/useFormPhotos";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useWriteDraft, type Draft } from "@/hooks/useDraftStorage";

import { useCreateListingMutation } from "../mutations";
import type { Listing, ListingRequest } from "../types";
import { ListingForm } from "./ListingForm";
import { listingSchema, type ListingFormOutput, type ListingFormValues } from "./listingSchema";

interface ListingDraftEditorProps {
  accountId: string;
  draftKey: string;
  storedDraft: Draft<ListingFormValues> | null;
  /** The form without a draft. */
  initialValues: ListingFormValues;
}

/** Stores every change, so that leaving needs no question. */
export function ListingDraftEditor({
  accountId,
  draftKey,
  storedDraft,
  initialValues,
}: ListingDraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const writeDraft = useWriteDraft<ListingFormValues>(accountId, draftKey);
  const { releasePhotos } = useFormPhotos([]);
  const { mutateAsync: createListing } = useCreateListingMutation();
  const form = useForm<ListingFormValues, unknown, ListingFormOutput>({
    resolver: zodResolver(listingSchema),
    defaultValues: storedDraft?.values ?? initialValues,
  });
  const draftId = useRef(storedDraft?.id ?? randomUUID());
  const [hasDraft, setHasDraft] = useState(storedDraft !== null);

  function saveDraft(): void {
    writeDraft({ id: draftId.current, values: form.getValues() });
    setHasDraft(true);
  }

  function clearDraft(): void {
    form.reset(initialValues);
    // What follows is another listing, which must not replace one already sent.
    draftId.current = randomUUID();
    writeDraft(null);
    setHasDraft(false);
  }

  const handleChange = useEffectEvent(saveDraft);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset names no field.
        callback: ({ name }) => name && handleChange(),
      }),
    [form],
  );

  async function publishListing(request: ListingRequest): Promise<Listing> {
    try {
      return await createListing({ ...request, id: draftId.current });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "listing_id_conflict")) throw error;
      // An earlier send arrived without an answer, and the rider has deleted that listing since.
      draftId.current = randomUUID();
      saveDraft();
      return createListing({ ...request, id: draftId.current });
    }
  }

  function handlePublished(listing: Listing): void {
    clearDraft();
    showToast(t("market.form.published"));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("ListingDetail", { listingId: listing.id }));
    }
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("market.form.discardTitle"),
      message: t("market.form.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      destructive: true,
    });
    if (!isConfirmed) return;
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
      onSave={publishListing}
      onSaved={handlePublished}
    />
  );
}
