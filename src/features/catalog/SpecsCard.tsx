import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/formatNumber";

import type { CatalogModel } from "./queries";
import { SPECS } from "./specs";

export function SpecsCard({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.specs}>
      {SPECS.map(({ field, unit }) => {
        const value = model[field];
        const valueProps =
          value === null
            ? ({ value: t("catalog.missing"), color: "textSecondary", size: "small" } as const)
            : { value: formatNumber(value, 1), unit };
        return (
          <Figure
            key={field}
            label={t(`catalog.specs.${field}`)}
            style={styles.spec}
            {...valueProps}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  specs: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, columnGap: 0 },
  spec: { width: "50%" },
});
