import { act, screen, userEvent } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { renderScreen } from "@/testing/render";

import { Sheet } from "./Sheet";
import { Text } from "./Text";

async function renderSheet(props: { isOpen?: boolean; isDirty?: boolean } = {}) {
  const onClose = jest.fn();
  await renderScreen(
    <Sheet isOpen title="Share" onClose={onClose} {...props}>
      <Text>Content</Text>
    </Sheet>,
  );
  return onClose;
}

afterEach(() => jest.restoreAllMocks());

it("mounts no content while closed", async () => {
  await renderSheet({ isOpen: false });

  expect(screen.queryByText("Content")).toBeNull();
});

it("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = await renderSheet();

  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => (listener as () => void)()),
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ["Keep editing", 0],
  ["Discard", 1],
])("asks before closing over unsaved input, and obeys %j", async (answer, closeCount) => {
  const onClose = await renderSheet({ isDirty: true });

  await userEvent.press(screen.getByRole("button", { name: "Close" }));
  await userEvent.press(await screen.findByRole("button", { name: answer }));

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});
