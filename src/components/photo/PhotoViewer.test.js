import { act, screen, userEvent } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildPost } from "../../../test/builders";
import { renderPostCard } from "../../../test/renderPost";

const IMAGE = { url: "/media/a.jpg", thumbnail_url: "/media/a-small.jpg", width: 800, height: 600 };

async function openViewer() {
  await renderPostCard(buildPost({ images: [IMAGE] }));
  await userEvent.press(screen.getByRole("button", { name: "Photo 1 of 1" }));
}

function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

test("a zoomed photo is not swiped to the next page", async () => {
  await openViewer();

  await fireGesture("photo-double-tap", [{ x: 100, y: 100 }]);

  expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false);
});

test("a long vertical drag closes the viewer", async () => {
  await openViewer();

  await fireGesture("photo-dismiss", [{ translationY: 0 }, { translationY: 200 }]);

  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});
