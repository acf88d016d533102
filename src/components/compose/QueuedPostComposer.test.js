import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { findPostDetail, getBodyInput, pressButton, renderCompose, writeStory } from "../../../test/compose";
import { refuse } from "../../../test/fakeApi";
import { navigate } from "../../../test/renderApp";
import { TAB_ROLE } from "../ui/Touchable";

const BODY = "We shared one umbrella.";

async function queueStoryOffline() {
  const app = await renderCompose({ isConnected: false });
  await writeStory(BODY);
  await pressButton("Post");
  await screen.findByRole("button", { name: /Will post when online/ });
  return app;
}

function reconnect({ services }) {
  return act(async () => services.network.setConnected(true));
}

function openQueuedStory() {
  return pressButton(new RegExp(BODY));
}

test("a story posted offline is published on reconnect", async () => {
  const app = await queueStoryOffline();

  await reconnect(app);

  await screen.findByText("Your story is posted");
  expect(app.server.getPosts()).toMatchObject([{ body: BODY }]);
});

test("a story that is switched to anonymous while the connection returns is published without a name", async () => {
  const app = await queueStoryOffline();
  await openQueuedStory();
  await reconnect(app);

  await userEvent.press(screen.getByRole("switch", { name: "Post without my name" }));
  await pressButton("Post");

  await findPostDetail();
  expect(app.api.getRequests("POST /posts")).toMatchObject([{ body: { is_anonymous: true } }]);
});

test("an unfinished edit waits on Home", async () => {
  await queueStoryOffline();
  await openQueuedStory();
  fireEvent.changeText(getBodyInput(), "We shared two");

  await pressButton("Close");

  expect(await screen.findByRole("button", { name: /Finish editing to post/ })).toHaveTextContent(/We shared two/);
});

test("editing a queued story leaves the new-story draft alone", async () => {
  await queueStoryOffline();
  await navigate("Compose");
  await writeStory("Another story");
  await pressButton("Close");
  await openQueuedStory();
  fireEvent.changeText(getBodyInput(), "Edited");
  await pressButton("Close");

  await navigate("Compose");

  expect(getBodyInput()).toHaveDisplayValue("Another story");
});

test("a discarded story leaves Home", async () => {
  await queueStoryOffline();
  await openQueuedStory();

  await pressButton("Discard story");
  await pressButton("Discard");

  await screen.findByRole(TAB_ROLE, { name: "Following" });
  expect(screen.queryByText(BODY)).not.toBeOnTheScreen();
});

test("a refused story shows its reason and can be posted again", async () => {
  const app = await queueStoryOffline();
  app.api.on("POST /posts", refuse(400, "invalid_request", "event_id"));
  await reconnect(app);
  await userEvent.press(await screen.findByRole("button", { name: /That event has ended/ }));
  app.api.on("POST /posts", app.server.routes["POST /posts"]);

  await pressButton("Post");

  await findPostDetail();
  expect(app.server.getPosts()).toMatchObject([{ body: BODY }]);
});
