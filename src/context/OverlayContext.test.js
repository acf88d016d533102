import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildPost } from "../../test/builders";
import { renderPostCard } from "../../test/renderPost";
import { TAB_ROLE } from "../components/ui/Touchable";

async function openSheet() {
  await renderPostCard(buildPost());
  await userEvent.press(screen.getByRole("button", { name: "Story options" }));
}

function dragSheet(translationY) {
  return act(async () => fireGestureHandler(getByGestureTestId("sheet-drag"), [{ translationY: 0 }, { translationY }]));
}

const queryMenuAction = () => screen.queryByRole("button", { name: "Report" });

test("a sheet hides the screen behind it from screen readers", async () => {
  await openSheet();

  expect(screen.queryByRole(TAB_ROLE, { name: "Home" })).toBeNull();
});

test("the screen reader's escape gesture closes a sheet", async () => {
  await openSheet();

  fireEvent(queryMenuAction(), "accessibilityEscape");

  expect(queryMenuAction()).toBeNull();
});

test("a long drag closes a sheet", async () => {
  await openSheet();

  await dragSheet(200);

  expect(queryMenuAction()).toBeNull();
});

test("a short drag leaves a sheet open", async () => {
  await openSheet();

  await dragSheet(40);

  expect(queryMenuAction()).toBeOnTheScreen();
});
