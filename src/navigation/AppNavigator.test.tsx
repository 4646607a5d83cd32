import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/renderApp";

it("opens Home for a signed-in rider", async () => {
  await renderApp();

  expect(await screen.findByRole("heading", { name: /Jiho/ })).toBeOnTheScreen();
});
