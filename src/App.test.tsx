import { render, screen, userEvent } from "@testing-library/react-native";

import { createCredentials } from "@/testing/accounts";
import { createTestServices } from "@/testing/createTestServices";
import { createFakeApi } from "@/testing/render";

import { App } from "./App";

afterEach(() => jest.restoreAllMocks());

it("offers a retry after a failed start, and keeps the session", async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const services = await createTestServices(createFakeApi());
  await services.secureStorage.setItem("credentials", JSON.stringify(createCredentials()));
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValueOnce(new Error("Keychain locked"));
  render(<App services={services} />);

  await userEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("heading", { name: /Jiho/ })).toBeOnTheScreen();
});
