import { act, renderHook } from "@testing-library/react-native";

import useFormat from "./useFormat";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a relative time advances while it is shown", () => {
  const createdAt = new Date().toISOString();
  const { result } = renderHook(() => useFormat().formatRelativeTime(createdAt));

  act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(result.current).toBe("5 min");
});
