import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUserQuery } from "@/api/currentUser";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import type { Vehicle } from "@/features/garage/queries";
import { useStoredDraftQuery } from "@/hooks/useDraftStorage";

import { ListingDraftEditor } from "./ListingDraftEditor";
import { createInitialValues, type ListingFormValues } from "./listingSchema";

interface CreateListingScreenProps {
  accountId: string;
  /** Prefills the form. Each vehicle has a draft of its own. */
  vehicle?: Vehicle;
}

export function CreateListingScreen({
  accountId,
  vehicle,
}: CreateListingScreenProps): ReactElement {
  const { t } = useTranslation();
  const draftKey = `listingDraft.${vehicle?.id ?? "new"}`;
  const draftQuery = useStoredDraftQuery<ListingFormValues>(accountId, draftKey);
  const region = useCurrentUserQuery().data?.region ?? null;

  if (draftQuery.data === undefined) {
    return (
      <Screen title={t("market.sell")} backIcon="close">
        <QueryFallback query={draftQuery} skeleton={null} />
      </Screen>
    );
  }
  return (
    <ListingDraftEditor
      accountId={accountId}
      draftKey={draftKey}
      storedDraft={draftQuery.data}
      initialValues={createInitialValues(region, vehicle)}
    />
  );
}
