import { fireEvent, screen, userEvent } from "@testing-library/react-native";

export function fillInput(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressButton(name: string): void {
  fireEvent.press(screen.getByRole("button", { name }));
}

/** Waits for the button, which a navigation or a query has yet to render. */
export async function findAndPressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}
