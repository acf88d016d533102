import { screen, userEvent } from "@testing-library/react-native";

import { buildAuthor } from "../../test/builders";
import { buildPage, refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

function renderMuteList(unmuteReply) {
  return renderApp({
    route: ["MuteList"],
    routes: { "GET /mutes": buildPage([buildAuthor()]), "DELETE /users/:id/mute": unmuteReply },
  });
}

test("Unmute removes the member from the list", async () => {
  await renderMuteList(null);

  await userEvent.press(await screen.findByRole("button", { name: "Unmute Maple" }));

  expect(await screen.findByText("You haven't muted anyone")).toBeOnTheScreen();
});

test("a failed unmute keeps the member listed", async () => {
  await renderMuteList(refuse(500, "internal_error"));

  await userEvent.press(await screen.findByRole("button", { name: "Unmute Maple" }));

  await screen.findByText("Something went wrong. Please try again.");
  expect(screen.getByText("@maple_leaf")).toBeOnTheScreen();
});
