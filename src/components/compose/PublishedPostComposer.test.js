import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildPost } from "../../../test/builders";
import { addPhoto, getBodyInput, pressButton, renderCompose } from "../../../test/compose";
import { dropConnection } from "../../../test/fakeApi";
import { navigate } from "../../../test/renderApp";

async function renderEditor(postFields, options) {
  const post = buildPost({ is_own: true, ...postFields });
  const app = await renderCompose({ posts: [post], route: ["Compose", { postId: post.id }], ...options });
  await screen.findByLabelText("Your story");
  return app;
}

async function saveAndWaitForClose() {
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByLabelText("Your story")).not.toBeOnTheScreen());
}

test("saving sends only the changed fields", async () => {
  const { api } = await renderEditor();
  fireEvent.changeText(getBodyInput(), "Edited");

  await saveAndWaitForClose();

  expect(api.getRequests("PATCH /posts/:id").map((request) => request.body)).toEqual([{ body: "Edited" }]);
});

test("a new photo follows the published one", async () => {
  const image = { url: "/media/a.jpg", thumbnail_url: "/media/a-small.jpg", width: 800, height: 600 };
  const { server } = await renderEditor({ images: [image], image_urls: [image.url] });
  await addPhoto();
  await screen.findByText("2 of 4 photos");

  await saveAndWaitForClose();

  expect(server.getPosts()).toMatchObject([{ image_urls: [image.url, expect.stringMatching(/^\/media\//)] }]);
});

test("an edit leaves the new-story draft alone", async () => {
  await renderEditor({}, { state: { draft: { body: "Another story" } } });
  fireEvent.changeText(getBodyInput(), "Edited");
  await saveAndWaitForClose();

  await navigate("Compose");

  expect(getBodyInput()).toHaveDisplayValue("Another story");
});

test("a failed save keeps the text", async () => {
  await renderEditor({}, { routes: { "PATCH /posts/:id": dropConnection } });
  fireEvent.changeText(getBodyInput(), "Edited");

  await pressButton("Save");

  await screen.findByText(/Can't reach Koyoi/);
  expect(getBodyInput()).toHaveDisplayValue("Edited");
});

test("closing with changes asks first", async () => {
  await renderEditor();
  fireEvent.changeText(getBodyInput(), "Edited");

  await pressButton("Close");

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

test("anonymity cannot be changed", async () => {
  await renderEditor({ is_anonymous: true, author: null });

  expect(screen.getByText("Posted without your name")).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: "Post without my name" })).not.toBeOnTheScreen();
});

test("the post's premium background stays available after premium lapses", async () => {
  await renderEditor({ background_id: "aurora" });
  await userEvent.press(screen.getByRole("radio", { name: "Dusk" }));

  await userEvent.press(screen.getByRole("radio", { name: "Aurora" }));

  expect(screen.getByRole("radio", { name: "Aurora" })).toBeChecked();
});
