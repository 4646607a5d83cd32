import { screen } from "@testing-library/react-native";

import { Text } from "@/components/Text";
import { i18n } from "@/locales/i18n";
import { createModel } from "@/testing/catalog";
import { buildVehicle } from "@/testing/fakeVehicles";
import { renderWithVehicles } from "@/testing/renderGarage";

import { useLocalizeVehicleName } from "./useLocalizeVehicleName";

const VEHICLE = buildVehicle({ catalogModel: createModel() });
const RIDES = [
  { vehicleId: VEHICLE.id, vehicleName: "Yamaha MT-07" },
  { vehicleId: null, vehicleName: "Honda PCX" },
];

function VehicleNames() {
  const rides = RIDES.map(useLocalizeVehicleName());
  return <Text>{rides.map(({ vehicleName }) => vehicleName).join(", ")}</Text>;
}

it("localizes only the names of vehicles that are still in the garage", async () => {
  await i18n.changeLanguage("ko");

  await renderWithVehicles(<VehicleNames />, [VEHICLE]);

  expect(await screen.findByText("야마하 MT-07, Honda PCX")).toBeOnTheScreen();
});
