import { act, fireEvent, screen } from "@testing-library/react-native";

import { createApiError } from "@/testing/FakeApi";
import { createServerPhoto } from "@/testing/fakePhotos";
import { buildVehicle } from "@/testing/fakeVehicles";
import { pressButton } from "@/testing/interactions";
import { renderVehicleScreen } from "@/testing/renderGarage";

import { AlbumSection } from "./AlbumSection";

const VEHICLE = buildVehicle({ signaturePhotoId: "first" });

async function openSecondPhoto() {
  const app = await renderVehicleScreen(VEHICLE, (vehicle) => <AlbumSection vehicle={vehicle} />);
  app.api.handle("get", "/vehicles/{id}/photos", () => [
    createServerPhoto("first"),
    createServerPhoto("second"),
  ]);
  fireEvent.press(await screen.findByRole("button", { name: "Photo 2" }));
  return app;
}

it("moves the signature badge to the chosen photo", async () => {
  await openSecondPhoto();

  pressButton("Set as signature");
  await screen.findByRole("button", { name: "Signature photo" });
  pressButton("Close");

  expect(screen.getByRole("button", { name: "Photo 2, Signature" })).toBeOnTheScreen();
});

it("reports a refused signature photo", async () => {
  const { api } = await openSecondPhoto();
  api.handle("put", "/vehicles/{id}/signature-photo", () =>
    Promise.reject(createApiError(404, "not_found")),
  );

  pressButton("Set as signature");

  expect(await screen.findByText("This no longer exists.")).toBeOnTheScreen();
});

it("disables the choice of signature while offline", async () => {
  const { services } = await openSecondPhoto();

  await act(async () => services.network.setConnected(false));

  expect(screen.getByRole("button", { name: "Set as signature" })).toBeDisabled();
});
