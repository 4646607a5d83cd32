import { screen } from "@testing-library/react-native";

import { findAndPressButton } from "@/testing/interactions";
import { renderApp } from "@/testing/renderApp";

it.each([
  [/Find your next bike/, "Models"],
  [/Read what riders write/, "Community"],
  [/Browse used bikes/, "Market"],
])("takes a guest from the link %s to %s", async (link, heading) => {
  await renderApp({ isGuest: true });
  await findAndPressButton("Look around without an account");

  await findAndPressButton(link);

  expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
});
