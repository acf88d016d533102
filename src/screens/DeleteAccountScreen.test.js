import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import { dropConnection } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

async function openConfirmation(deleteReply = null) {
  const app = await renderApp({ route: ["DeleteAccount"], routes: { "DELETE /me": deleteReply } });
  fireEvent.press(screen.getByRole("button", { name: "Delete my account" }));
  await screen.findByText("Delete @hana_22?");
  return app;
}

test("the confirmation mentions anonymous stories and the subscription", async () => {
  await openConfirmation();

  expect(screen.getByText(/anonymous stories disappear together.*subscription needs cancelling/)).toBeOnTheScreen();
});

test("declining sends no request", async () => {
  const { api } = await openConfirmation();

  await fireEventAsync.press(screen.getByRole("button", { name: "Keep my account" }));

  expect(await screen.findByRole("button", { name: "Delete my account" })).toBeEnabled();
  expect(api.getRequests("DELETE /me")).toEqual([]);
});

test("confirming deletes the account and returns to the welcome screen", async () => {
  const { api } = await openConfirmation();

  await fireEventAsync.press(screen.getByRole("button", { name: "Delete for good" }));

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(api.getRequests("DELETE /me")).toHaveLength(1);
});

test("a failed deletion is shown and keeps the session", async () => {
  await openConfirmation(dropConnection);

  await fireEventAsync.press(screen.getByRole("button", { name: "Delete for good" }));

  expect(await screen.findByText(/Can't reach Koyoi/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeEnabled();
});
