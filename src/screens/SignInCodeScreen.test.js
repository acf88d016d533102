import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { buildMe } from "../../test/builders";
import { refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

const EMAIL = "hana@example.com";

function renderCodeStep(verifyReply) {
  const routes = { "POST /auth/verify": verifyReply, "POST /auth/start": null };
  return renderApp({ user: null, route: ["SignInCode", { email: EMAIL }], routes });
}

async function typeCode(code) {
  await fireEventAsync.changeText(screen.getByLabelText("6-digit code"), code);
}

afterEach(() => jest.useRealTimers());

test("the sixth digit submits the code, in full width too", async () => {
  const { api } = await renderCodeStep({ token: "new-token", user: buildMe() });

  await typeCode("０４２７１９");

  expect(await screen.findByText("Follow people to fill your timeline")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/verify")).toMatchObject([{ body: { email: EMAIL, code: "042719" } }]);
});

test("an incomplete code is refused without using an attempt", async () => {
  const { api } = await renderCodeStep(refuse(400, "invalid_code"));

  await typeCode("0427");
  await fireEventAsync.press(screen.getByRole("button", { name: "Continue" }));

  expect(await screen.findByText("Enter the 6-digit code.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/verify")).toEqual([]);
});

test.each([
  [400, "invalid_code", "That code is wrong or has expired."],
  [403, "account_banned", "This account was suspended for breaking the community guidelines."],
  [429, "rate_limited", "Too many attempts. Wait a little and try again."],
])("%i %s shows its reason", async (status, code, expectedMessage) => {
  await renderCodeStep(refuse(status, code));

  await typeCode("042719");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a new code cannot be requested at once", async () => {
  await renderCodeStep();

  expect(screen.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();
});

test("a new code can be requested after 30 seconds", async () => {
  jest.useFakeTimers();
  const { api } = await renderCodeStep();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await fireEventAsync.press(screen.getByRole("button", { name: "Send a new code" }));

  expect(await screen.findByText("We sent you a new code.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/start")[0].body.email).toBe(EMAIL);
});
