import { act, renderHook, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { OverlayProvider } from "../context/OverlayContext";
import "../i18n";
import useConfirm from "./useConfirm";

afterEach(() => jest.restoreAllMocks());

function showDialog() {
  const { result } = renderHook(useConfirm, { wrapper: OverlayProvider });
  let answer;
  act(() => {
    answer = result.current({ title: "Delete this story?", confirmLabel: "Delete" });
  });
  return answer;
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("%s resolves to %s", async (buttonName, expectedAnswer) => {
  const answer = showDialog();

  await userEvent.press(screen.getByRole("button", { name: buttonName }));

  expect(await answer).toBe(expectedAnswer);
});

test("Android's back button cancels", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const answer = showDialog();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await answer).toBe(false);
});
