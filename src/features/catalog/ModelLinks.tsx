import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SectionHeading } from "@/components/SectionHeading";
import { showToast } from "@/components/showToast";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme/tokens";

import type { CatalogModel } from "./queries";

const LINKS = [
  { field: "officialUrl", icon: "web" },
  { field: "retailerUrl", icon: "storefront-outline" },
] as const;

const WEB_URL_HOST = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

export function ModelLinks({ model }: { model: CatalogModel }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useServices();

  function openLink(url: string): void {
    openUrl(url).catch(() => showToast(t("catalog.detail.linkFailed"), "error"));
  }

  return (
    <>
      <SectionHeading title={t("catalog.detail.links")} />
      <Card padded={false} style={styles.card}>
        {LINKS.map(({ field, icon }) => {
          const url = model[field];
          const host = url?.match(WEB_URL_HOST)?.[1];
          const rowProps = { icon, title: t(`catalog.detail.${field}`) };
          return url && host ? (
            <ListRow
              key={field}
              {...rowProps}
              role="link"
              subtitle={host}
              trailing={<Icon name="open-in-new" />}
              onPress={() => openLink(url)}
            />
          ) : (
            <ListRow key={field} {...rowProps} subtitle={t("catalog.missing")} />
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
