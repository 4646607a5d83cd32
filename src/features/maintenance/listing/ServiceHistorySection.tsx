import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { SectionHeading } from "@/components/SectionHeading";
import { spacing } from "@/theme/tokens";

import { ServiceRecordRow } from "../service/ServiceRecordRow";
import type { ServiceRecord } from "../types";

const COLLAPSED_RECORD_COUNT = 5;

/** A listing's copy of the service log. */
export function ServiceHistorySection({
  records,
}: {
  records: readonly ServiceRecord[];
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_RECORD_COUNT);

  return (
    <>
      <SectionHeading title={t("maintenance.listing.title")} />
      <Card style={styles.card}>
        {visibleRecords.map((record, index) => (
          <ServiceRecordRow key={index} record={record} />
        ))}
        {visibleRecords.length < records.length && (
          <Button
            variant="neutral"
            size="small"
            label={t("maintenance.listing.showAll", { count: records.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Notice plain message={t("maintenance.listing.notice")} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
