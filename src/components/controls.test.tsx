import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { Button } from "./Button";
import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "./Text";
import { SegmentedControl } from "./SegmentedControl";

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

it("scrolls a pressed segment of the second half into view", () => {
  const options = ["Rides", "Advice", "Tests", "Service"].map((label) => ({ value: label, label }));
  render(<SegmentedControl options={options} value="Rides" onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole("tab", { name: "Tests" }));

  expect(jest.mocked(ScrollView.prototype.scrollToEnd)).toHaveBeenCalledTimes(1);
});
