import { screen } from "@testing-library/react-native";

import { createApiError, FAKE_API_URL } from "@/testing/FakeApi";
import { pressButton } from "@/testing/interactions";
import { renderWithRides } from "@/testing/renderRides";

import { ExportScreen } from "./ExportScreen";

it("opens the link in the browser", async () => {
  const { api, services } = await renderWithRides(<ExportScreen />);
  const url = "/exports/account?token=signed";
  api.handle("post", "/exports/account", () => ({ url, expiresAt: new Date().toISOString() }));
  pressButton("Download zip");
  await screen.findByText("The download opened in your browser.");
  expect(services.openUrl).toHaveBeenCalledWith(FAKE_API_URL + url);
});

it("asks for a link in the rider's language", async () => {
  const { api } = await renderWithRides(<ExportScreen />);
  api.handle("post", "/exports/account", () => ({ url: "/", expiresAt: new Date().toISOString() }));
  pressButton("Download zip");
  await screen.findByText("The download opened in your browser.");
  expect(api.listRequests("post", "/exports/account")).toMatchObject([
    { body: { language: "en" } },
  ]);
});

it("explains a refusal and opens nothing", async () => {
  const { api, services } = await renderWithRides(<ExportScreen />);
  api.handle("post", "/exports/account", () => Promise.reject(createApiError(429, "rate_limited")));
  pressButton("Download zip");
  expect(await screen.findByText(/Too many/)).toBeOnTheScreen();
  expect(services.openUrl).not.toHaveBeenCalled();
});

it("warns that a ride that has not uploaded is left out", async () => {
  const { setConnected, finishRide } = await renderWithRides(<ExportScreen />);
  await setConnected(false);
  await finishRide();
  expect(screen.getByText(/1 item hasn’t uploaded yet/)).toBeOnTheScreen();
  expect(screen.getByText("Exporting needs a connection.")).toBeOnTheScreen();
});
