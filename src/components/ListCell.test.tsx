import { render, screen } from "@testing-library/react-native";

import { ListCell } from "./ListCell";

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell index={0} onLayout={onLayout} testID="cell" />);
  return { onLayout, sendPendingEvent: screen.getByTestId("cell").props.onLayout };
}

it("sends a pending layout event to the handler of the cell's new index", () => {
  const { onLayout, sendPendingEvent } = renderCell();
  const nextOnLayout = jest.fn();
  screen.rerender(<ListCell index={1} onLayout={nextOnLayout} testID="cell" />);

  sendPendingEvent({});

  expect(nextOnLayout).toHaveBeenCalledTimes(1);
  expect(onLayout).not.toHaveBeenCalled();
});

it("drops a layout event that arrives after the cell was removed", () => {
  const { onLayout, sendPendingEvent } = renderCell();
  screen.unmount();

  sendPendingEvent({});

  expect(onLayout).not.toHaveBeenCalled();
});
