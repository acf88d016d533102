import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildMe } from "../../test/builders";
import { pressButton } from "../../test/compose";
import { dropConnection } from "../../test/fakeApi";
import { navigate, renderApp } from "../../test/renderApp";

async function renderEditor({ userFields, routes } = {}) {
  const user = buildMe(userFields);
  const app = await renderApp({
    user,
    route: ["Tabs", { screen: "Profile" }],
    routes: {
      "PATCH /me": ({ body }) => {
        app.api.on("GET /me", { ...user, ...body });
        return { ...user, ...body };
      },
      "POST /media": { url: "/media/avatar.jpg" },
      ...routes,
    },
  });
  await navigate("EditProfile");
  return app;
}

async function saveAndGetUpdate(api) {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Edit profile" });
  return api.getRequests("PATCH /me")[0].body;
}

test("saving returns to the changed profile", async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText("Display name"), " はな ");

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "はな" })).toBeOnTheScreen();
});

test("interests and the sharing choice are saved", async () => {
  const { api } = await renderEditor({ userFields: { interests: ["secret", "oshi"] } });
  await userEvent.press(screen.getByRole("checkbox", { name: "Secret love" }));
  await userEvent.press(screen.getByRole("checkbox", { name: "Advice" }));
  await userEvent.press(screen.getByRole("switch", { name: "Show handle on shared images" }));

  expect(await saveAndGetUpdate(api)).toMatchObject({ interests: ["oshi", "advice"], show_handle_on_share: true });
});

test("a picked avatar is uploaded on save", async () => {
  const { api } = await renderEditor();
  await pressButton("Add a photo");
  await screen.findByRole("button", { name: "Remove photo" });

  expect(await saveAndGetUpdate(api)).toMatchObject({ avatar_url: "/media/avatar.jpg" });
  expect(api.getRequests("POST /media")).toMatchObject([{ body: { purpose: "avatar" } }]);
});

test("a removed avatar is sent as null", async () => {
  const { api } = await renderEditor({ userFields: { avatar_url: "/media/old.jpg" } });
  await pressButton("Remove photo");

  expect(await saveAndGetUpdate(api)).toMatchObject({ avatar_url: null });
});

test("a bio of 161 characters is refused", async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText("Bio"), "あ".repeat(161));

  await pressButton("Save");

  expect(await screen.findByText("That's over the limit. Shorten it a little.")).toBeOnTheScreen();
});

test("a social media id in the bio is pointed out", async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText("Bio"), "LINE ID: hana_0214");

  expect(screen.getByText(/“hana_0214” looks like a social media ID/)).toBeOnTheScreen();
});

test("a failed save keeps the text", async () => {
  await renderEditor({ routes: { "PATCH /me": dropConnection } });
  fireEvent.changeText(screen.getByLabelText("Bio"), "Tea first.");

  await pressButton("Save");

  await screen.findByText(/Can't reach Koyoi/);
  expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Tea first.");
});

test("leaving with changes asks first", async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText("Bio"), "Tea first.");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});
