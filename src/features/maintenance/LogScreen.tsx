import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyView } from "@/components/EmptyView";
import { PagedList, type PagedQuery } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { spacing } from "@/theme/tokens";

import { maintenanceKeys } from "./queries";
import type { LogType } from "./types";

export const LOG_ICONS = { service: "wrench-outline", fuel: "gas-station-outline" } as const;

interface LogScreenProps<Entry> {
  log: LogType;
  vehicleName: string;
  query: PagedQuery<Entry>;
  /** Scrolls with the list, above the entries. */
  summary: ReactNode;
  renderEntry: (entry: Entry) => ReactNode;
  /** Opens the form of an entry, or an empty one. */
  onOpenForm: (entry?: Entry) => void;
}

export function LogScreen<Entry extends { id: string }>({
  log,
  vehicleName,
  query,
  summary,
  renderEntry,
  onOpenForm,
}: LogScreenProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  return (
    <Screen
      title={t(`maintenance.${log}.title`)}
      subtitle={vehicleName}
      scrollable={false}
      footer={
        <Button
          variant="filled"
          icon="plus"
          label={t(`maintenance.${log}.add`)}
          disabled={!isOnline}
          onPress={() => onOpenForm()}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.id}
        renderItem={(entry) => <Card onPress={() => onOpenForm(entry)}>{renderEntry(entry)}</Card>}
        header={
          <View style={styles.header}>
            {summary}
            <SectionHeading title={t(`maintenance.${log}.history`)} />
          </View>
        }
        empty={
          <EmptyView
            icon={LOG_ICONS[log]}
            title={t(`maintenance.${log}.emptyTitle`)}
            message={t(`maintenance.${log}.emptyMessage`)}
          />
        }
        errorTitle={t(`maintenance.${log}.loadFailed`)}
        onRefresh={() =>
          queryClient.refetchQueries({ queryKey: maintenanceKeys.all, type: "active" })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
