import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";
import { ServiceHistorySection } from "@/features/maintenance/listing/ServiceHistorySection";
import { spacing } from "@/theme/tokens";

import { AccidentTag } from "../AccidentTag";
import type { Listing } from "../types";

/** What the seller states about accidents and maintenance. */
export function ListingHistory({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { accidentDeclaration, accidentHistory, maintenanceNotes, serviceRecords } = listing;
  const hasServiceHistory = serviceRecords.length > 0;
  return (
    <>
      <SectionHeading title={t("market.fields.accident")} />
      <Card style={styles.card}>
        <AccidentTag declaration={accidentDeclaration} />
        {accidentHistory ? <Text selectable>{accidentHistory}</Text> : null}
        <Notice plain message={t("market.detail.declarationNotice")} />
      </Card>
      {hasServiceHistory && <ServiceHistorySection records={serviceRecords} />}
      {(maintenanceNotes !== "" || !hasServiceHistory) && (
        <>
          <SectionHeading title={t("market.fields.maintenance")} />
          <Card>
            <Text selectable color={maintenanceNotes ? "text" : "textSecondary"}>
              {maintenanceNotes || t("market.detail.noMaintenance")}
            </Text>
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
