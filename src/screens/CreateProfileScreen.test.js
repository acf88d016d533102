import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildMe } from "../../test/builders";
import { dropConnection, refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";
import { signedIn } from "../store/sessionSlice";

const TOKEN = "onboarding-token";

async function renderProfileStep(routes) {
  const defaultRoutes = { "GET /handles/availability": { is_available: true }, "POST /me": buildMe() };
  const app = await renderApp({ user: null, routes: { ...defaultRoutes, ...routes } });
  await act(async () => app.store.dispatch(signedIn({ token: TOKEN, user: null })));
  return app;
}

async function submitProfile({ handle = "hana_22", displayName = "Hana" } = {}) {
  await fireEventAsync.changeText(screen.getByLabelText("Handle"), handle);
  await fireEventAsync.changeText(screen.getByLabelText("Display name"), displayName);
  await fireEventAsync.press(screen.getByRole("button", { name: "Start reading" }));
}

test("the normalized profile is created and Home follows", async () => {
  const { api } = await renderProfileStep();

  await fireEventAsync.press(screen.getByRole("checkbox", { name: "One-sided" }));
  await submitProfile({ handle: "ｈａｎａ＿２２ ", displayName: " Hana " });

  expect(await screen.findByText("Follow people to fill your timeline")).toBeOnTheScreen();
  expect(api.getRequests("POST /me")).toMatchObject([
    { token: TOKEN, body: { handle: "hana_22", display_name: "Hana", interests: ["one_sided"], age_confirmed: true } },
  ]);
});

test.each([
  [true, "That handle is available."],
  [false, "That handle is already taken."],
])("availability %p is shown while typing", async (isAvailable, expectedMessage) => {
  await renderProfileStep({ "GET /handles/availability": { is_available: isAvailable } });

  await fireEventAsync.changeText(screen.getByLabelText("Handle"), "hana_22");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a handle that is taken between the check and the submission is marked on the field", async () => {
  await renderProfileStep({ "POST /me": refuse(409, "handle_taken") });

  await submitProfile();

  expect(await screen.findByText("That handle is already taken.")).toBeOnTheScreen();
});

test("a malformed handle is refused without a request", async () => {
  const { api } = await renderProfileStep();

  await submitProfile({ handle: "はな" });

  expect(await screen.findByText("Use 3 to 20 letters, digits or underscores.")).toBeOnTheScreen();
  expect(api.getRequests("POST /me")).toEqual([]);
});

test("a failed submission keeps the input", async () => {
  await renderProfileStep({ "POST /me": dropConnection });

  await submitProfile();

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Hana");
});

test("the retry banner submits the profile again", async () => {
  const { api } = await renderProfileStep({ "POST /me": dropConnection });
  await submitProfile();
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  api.on("POST /me", buildMe());
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText("Follow people to fill your timeline")).toBeOnTheScreen();
});

test("going back revokes the unfinished session", async () => {
  const { api } = await renderProfileStep();

  await fireEventAsync.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests("POST /auth/sign-out")).toMatchObject([{ token: TOKEN }]));
});
