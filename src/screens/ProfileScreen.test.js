import { screen, userEvent } from "@testing-library/react-native";

import { buildMe } from "../../test/builders";
import { pressButton } from "../../test/compose";
import { renderApp } from "../../test/renderApp";
import { TAB_ROLE } from "../components/ui/Touchable";

function openProfileTab() {
  return userEvent.press(screen.getByRole(TAB_ROLE, { name: "Profile" }));
}

test("the profile is shown offline", async () => {
  await renderApp({ isConnected: false, user: buildMe({ follower_count: 248 }) });

  await openProfileTab();

  expect(await screen.findByText("248 followers")).toBeOnTheScreen();
});

test("the counts are refreshed when the tab opens", async () => {
  const user = buildMe();
  const { api } = await renderApp({ user });
  await screen.findByText("Follow people to fill your timeline");
  api.on("GET /me", { ...user, follower_count: 3 });

  await openProfileTab();

  expect(await screen.findByText("3 followers")).toBeOnTheScreen();
});

test.each([
  [/Only you can see it/, "Memory calendar"],
  ["Settings", "Settings"],
  ["Edit profile", "Edit profile"],
  ["Write a story", "New story"],
])("the button %s opens %s", async (buttonName, expectedHeading) => {
  await renderApp();
  await openProfileTab();
  await screen.findByText("Your stories will live here");

  await pressButton(buttonName);

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
