import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";
import { joinDetails } from "@/utils/joinDetails";

import { formatCost, formatKm, formatServiceName } from "../formatMaintenance";
import { SERVICE_ICONS } from "../serviceKinds";
import type { ServiceEntry, ServiceRecord } from "../types";

interface ServiceRecordRowProps {
  /** Only the owner's entry has a cost and a note. */
  record: ServiceRecord & Partial<Pick<ServiceEntry, "costKrw" | "note">>;
}

export function ServiceRecordRow({ record }: ServiceRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.row}>
      <Icon name={SERVICE_ICONS[record.serviceType]} size={22} color="accent" />
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="bodyStrong" style={styles.name}>
            {formatServiceName(record, t)}
          </Text>
          {typeof record.costKrw === "number" && (
            <Text tabular>{formatCost(record.costKrw, t)}</Text>
          )}
        </View>
        <Text variant="caption">
          {joinDetails([format.dateAs(record.occurredOn, "full"), formatKm(record.mileageKm, t)])}
        </Text>
        {record.note ? (
          <Text variant="caption" color="text" numberOfLines={2}>
            {record.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  header: { flexDirection: "row", columnGap: spacing.sm },
  name: { flex: 1 },
});
