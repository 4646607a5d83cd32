import { act, renderHook } from "@testing-library/react-native";

import { useThrottledValue } from "./useThrottledValue";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("takes the latest value once per interval while the value keeps changing", () => {
  const { result, rerender } = renderHook((value: number) => useThrottledValue(value, 100), {
    initialProps: 0,
  });

  const results = [1, 2, 3, 4].map((value) => {
    rerender(value);
    act(() => jest.advanceTimersByTime(50));
    return result.current;
  });

  expect(results).toEqual([0, 2, 2, 4]);
});
