import { fireEventAsync, screen } from "@testing-library/react-native";

import { dropConnection, refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

async function submitEmail(email, reply = null) {
  const app = await renderApp({ user: null, route: ["SignInEmail"], routes: { "POST /auth/start": reply } });
  await fireEventAsync.changeText(screen.getByLabelText("Email"), email);
  await fireEventAsync.press(screen.getByRole("button", { name: "Send code" }));
  return app;
}

test("the address is normalized and the code step follows", async () => {
  const { api } = await submitEmail(" Ｈana@Example.com ");

  expect(await screen.findByText("We sent a code to hana@example.com.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/start")[0].body).toEqual({ email: "hana@example.com", locale: "en" });
});

test("an address with a name is refused without a request", async () => {
  const { api } = await submitEmail("Hana <hana@example.com>");

  expect(await screen.findByText("Enter an email address like name@example.com.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/start")).toEqual([]);
});

test("an address that the server refuses is marked on the field", async () => {
  await submitEmail("hana@example.com", refuse(400, "invalid_request", "email"));

  expect(await screen.findByText("Enter an email address like name@example.com.")).toBeOnTheScreen();
});

test("the rate limit is explained", async () => {
  await submitEmail("hana@example.com", refuse(429, "rate_limited"));

  expect(await screen.findByText("Too many attempts. Wait a little and try again.")).toBeOnTheScreen();
});

test("the retry banner sends the address again", async () => {
  const { api } = await submitEmail("hana@example.com", dropConnection);
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  api.on("POST /auth/start", null);
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText("We sent a code to hana@example.com.")).toBeOnTheScreen();
});
