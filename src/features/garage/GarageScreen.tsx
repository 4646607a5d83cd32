import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountId } from "@/api/ApiContext";
import { EmptyView } from "@/components/EmptyView";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Button } from "@/components/Button";

import { AddVehicleSheet } from "./AddVehicleSheet";
import { CompareFooter } from "./interested/CompareFooter";
import { useVehiclesQuery, type VehicleKind } from "./queries";
import { VehicleList } from "./VehicleList";

const KINDS = ["owned", "interested"] as const;

export function GarageScreen(): ReactElement {
  return useAccountId() === null ? <GuestGarage /> : <RiderGarage />;
}

function RiderGarage(): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehiclesQuery().data;
  const [kind, setKind] = useState<VehicleKind>("owned");
  const [isAdding, setIsAdding] = useState(false);

  const segments = KINDS.map((value) => {
    const label = t(`garage.kinds.${value}`);
    const count = vehicles?.filter((vehicle) => vehicle.kind === value).length;
    return { value, label: count ? `${label} · ${count}` : label };
  });
  const interestedModels = (vehicles ?? [])
    .filter((vehicle) => vehicle.kind === "interested")
    .flatMap((vehicle) => vehicle.catalogModel ?? []);

  return (
    <Screen
      largeTitle
      title={t("garage.title")}
      scrollable={false}
      actions={<IconButton icon="plus" label={t("common.add")} onPress={() => setIsAdding(true)} />}
      header={<SegmentedControl options={segments} value={kind} onChange={setKind} />}
      footer={
        kind === "interested" &&
        interestedModels.length > 0 && <CompareFooter models={interestedModels} />
      }
    >
      <VehicleList key={kind} kind={kind} onAdd={() => setIsAdding(true)} />
      <AddVehicleSheet kind={kind} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

function GuestGarage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen largeTitle title={t("garage.title")}>
      <EmptyView
        icon="garage-variant"
        title={t("garage.guest.title")}
        message={t("garage.guest.message")}
        action={{
          label: t("garage.guest.signIn"),
          variant: "filled",
          onPress: () => navigation.navigate("SignIn"),
        }}
      >
        <Button
          size="small"
          variant="neutral"
          label={t("garage.guest.browseModels")}
          onPress={() => navigation.navigate("ModelSearch")}
        />
      </EmptyView>
    </Screen>
  );
}
