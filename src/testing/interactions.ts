import { fireEvent, screen } from "@testing-library/react-native";

export function fillInput(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressButton(name: string): void {
  fireEvent.press(screen.getByRole("button", { name }));
}
