import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Figure } from "@/components/Figure";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import type { CatalogModel } from "@/features/catalog/queries";
import { useOpenModel } from "@/features/catalog/useOpenModel";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

interface CatalogModelCardProps {
  model: CatalogModel;
  showsPrice?: boolean;
}

/** Leads to the catalogue's page of a vehicle's model. */
export function CatalogModelCard({
  model,
  showsPrice = false,
}: CatalogModelCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openModel = useOpenModel();

  return (
    <Card style={styles.card}>
      {showsPrice && model.refPriceKrw !== null && (
        <>
          <Figure
            size="large"
            label={t("catalog.specs.refPriceKrw")}
            value={format.price(model.refPriceKrw)}
            style={styles.price}
          />
          <Notice plain message={t("catalog.priceNotice")} />
          <Divider />
        </>
      )}
      <ListRow
        icon="engine-outline"
        title={t("garage.model.specifications")}
        onPress={() => openModel(model)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xs },
  price: { marginTop: spacing.sm },
});
