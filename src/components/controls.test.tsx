import { fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "./Button";
import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "./Text";

it("ignores presses on a loading button", () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

it("reports a render error and renders the children again on retry", () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const onError = jest.fn();
  const getTitle = jest.fn((): string => {
    throw new Error("render failed");
  });
  const Title = () => <Text>{getTitle()}</Text>;
  render(
    <ErrorBoundary onError={onError}>
      <Title />
    </ErrorBoundary>,
  );

  getTitle.mockReturnValue("Home");
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(onError).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Home")).toBeOnTheScreen();
  consoleError.mockRestore();
});
