import { screen } from "@testing-library/react-native";

import { renderApp } from "../../test/renderApp";

test("a fresh installation opens on the welcome screen", async () => {
  await renderApp({ user: null });

  expect(screen.getByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
});
