import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyView } from "@/components/EmptyView";
import { Notice } from "@/components/Notice";
import { QueryFallback, type QueryState } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { Select } from "@/components/Select";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme/tokens";

import type { RideVehicle } from "../Recorder";
import { useAccessProblem } from "../useLocationAccess";
import { useStartRide, type ConfirmStart } from "../useStartRide";
import { useCloseScreen } from "./useCloseScreen";

const ACCESS_ICONS = {
  denied: "map-marker-off-outline",
  approximate: "map-marker-radius-outline",
  off: "crosshairs-off",
} as const;

export interface ReadyViewProps<Vehicle extends RideVehicle> {
  /** Preselected when it is one of `vehicles`. */
  vehicleId?: string;
  vehicles: readonly Vehicle[];
  vehiclesQuery: QueryState & { data: unknown };
  renderVehicleImage(vehicle: Vehicle): ReactNode;
  onAddVehicle(): void;
  confirmStart?: ConfirmStart;
}

export function ReadyView<Vehicle extends RideVehicle>({
  vehicleId,
  vehicles,
  vehiclesQuery,
  renderVehicleImage,
  onAddVehicle,
  confirmStart,
}: ReadyViewProps<Vehicle>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { location, reportError } = useServices();
  const problem = useAccessProblem();
  const { startRide, isStarting } = useStartRide(confirmStart);
  const [selectedId, setSelectedId] = useState(vehicleId);
  const vehicle = vehicles.find(({ id }) => id === selectedId) ?? vehicles[0];
  const isSelectionUnknown = selectedId !== undefined && vehicle && vehicle.id !== selectedId;

  function renderMissingVehicle(): ReactElement {
    if (vehiclesQuery.data === undefined) return <QueryFallback query={vehiclesQuery} />;
    return (
      <EmptyView
        icon="motorbike"
        title={t("recording.ready.noVehicleTitle")}
        message={t("recording.ready.noVehicleMessage")}
        action={{ label: t("recording.ready.addVehicle"), onPress: onAddVehicle }}
      />
    );
  }

  const startButton = vehicle && (
    <Button
      variant={problem ? "neutral" : "filled"}
      size="glove"
      icon="play"
      label={t("recording.start")}
      loading={isStarting}
      onPress={() => startRide(vehicle)}
    />
  );

  return (
    <Screen
      title={t(vehicle && !problem ? "recording.ready.title" : "recording.title")}
      backIcon="close"
      onBack={closeScreen}
      footer={startButton}
    >
      {vehicle && problem && (
        <EmptyView
          tone="warning"
          icon={ACCESS_ICONS[problem]}
          title={t(`recording.access.${problem}.title`)}
          message={t(`recording.access.${problem}.message`)}
          action={{
            variant: "filled",
            label: t("recording.access.openSettings"),
            onPress: () => void location.openSettings(problem).catch(reportError),
          }}
        />
      )}
      {isSelectionUnknown && (
        <Notice tone="warning" message={t("recording.ready.unknownVehicle")} />
      )}
      {vehicle ? (
        <Card padded={false} style={styles.card}>
          {renderVehicleImage(vehicle)}
          <View style={styles.picker}>
            <Select
              label={t("recording.ready.vehicle")}
              options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
              value={vehicle.id}
              onChange={setSelectedId}
            />
          </View>
        </Card>
      ) : (
        renderMissingVehicle()
      )}
      {vehicle && !problem && (
        <>
          <Notice plain icon="cellphone-lock" message={t("recording.ready.background")} />
          <Notice plain icon="lock-outline" message={t("recording.ready.privacy")} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  picker: { padding: spacing.lg },
});
