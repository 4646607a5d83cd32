import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormNumberInput } from "@/components/FormNumberInput";
import { Notice } from "@/components/Notice";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useFormat } from "@/hooks/useFormat";
import { formatNumber } from "@/utils/formatNumber";

import { suggestPriceKrw, type ListingFormApi } from "./listingSchema";

// Every price passes through small values while it is typed.
const SUGGESTION_DELAY_MS = 700;

export function PriceField({ form }: { form: ListingFormApi }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useWatch({ control: form.control, name: "priceKrw" });
  const isSettled = useDebouncedValue(text, SUGGESTION_DELAY_MS) === text;
  const suggestedKrw = isSettled ? suggestPriceKrw(text) : null;

  return (
    <>
      <FormNumberInput
        control={form.control}
        name="priceKrw"
        kind="price"
        label={t("market.fields.price")}
        placeholder={t("market.form.pricePlaceholder")}
      />
      {suggestedKrw !== null && (
        <Notice
          tone="warning"
          message={t("market.form.lowPrice")}
          action={{
            label: t("market.form.usePrice", { suggestion: format.price(suggestedKrw) }),
            onPress: () =>
              form.setValue("priceKrw", formatNumber(suggestedKrw), {
                shouldDirty: true,
                shouldValidate: true,
              }),
          }}
        />
      )}
    </>
  );
}
