import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OptionSheet } from "@/components/OptionSheet";
import { radii } from "@/theme/tokens";

import { formatMileage } from "./formatVehicle";
import { useOwnedVehicles } from "./queries";
import { VehicleImage } from "./VehicleImage";

interface VehiclePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  vehicleId: string | null;
  onChange: (vehicleId: string) => void;
}

/** A choice among the rider's owned vehicles. */
export function VehiclePickerSheet({
  vehicleId,
  ...sheetProps
}: VehiclePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = useOwnedVehicles().map((vehicle) => ({
    value: vehicle.id,
    label: vehicle.name,
    description: formatMileage(vehicle, t),
    leading: <VehicleImage vehicle={vehicle} style={styles.thumbnail} />,
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title={t("garage.picker.title")}
      options={options}
      value={vehicleId}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 52, borderRadius: radii.control },
});
