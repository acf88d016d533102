import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { addPhoto, findPostDetail, getBodyInput, pressButton, renderCompose, writeStory } from "../../test/compose";
import { neverRespond, refuse } from "../../test/fakeApi";
import { navigate } from "../../test/renderApp";
import { navigationRef } from "../navigation/navigationRef";

const BODY = "He remembered my coffee order.";

describe("posting", () => {
  test("opens the new post", async () => {
    await renderCompose();
    await writeStory(BODY);

    await pressButton("Post");

    await findPostDetail();
    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test("is named and allows comments by default", async () => {
    const { server } = await renderCompose();
    await writeStory(BODY);

    await pressButton("Post");

    await findPostDetail();
    expect(server.getPosts()).toMatchObject([{ category: "one_sided", is_anonymous: false, allow_comments: true }]);
  });

  test("sends the chosen options", async () => {
    const { server } = await renderCompose();
    await writeStory(BODY);
    await userEvent.press(screen.getByRole("radio", { name: "Dusk" }));
    await userEvent.press(screen.getByRole("switch", { name: "Allow comments" }));
    await userEvent.press(screen.getByRole("switch", { name: "Post without my name" }));

    await pressButton("Post");

    await findPostDetail();
    expect(server.getPosts()).toMatchObject([{ background_id: "dusk", is_anonymous: true, allow_comments: false }]);
  });

  test("twice in one frame publishes one post", async () => {
    const { server } = await renderCompose();
    await writeStory(BODY);
    const postButton = screen.getByRole("button", { name: "Post" });

    fireEvent.press(postButton);
    fireEvent.press(postButton);

    await findPostDetail();
    expect(server.getPosts()).toHaveLength(1);
  });

  test.each([
    ["covered", async () => {}],
    ["closed", () => pressButton("Close")],
  ])("that finishes after Compose was %s leaves the current screen open", async (_state, leaveCompose) => {
    const { api, server } = await renderCompose();
    let finishRequest;
    api.on(
      "POST /posts",
      (request) => new Promise((resolve) => (finishRequest = () => resolve(server.routes["POST /posts"](request)))),
    );
    await writeStory(BODY);
    await pressButton("Post");
    await waitFor(() => expect(finishRequest).toBeDefined());
    await leaveCompose();
    await navigate("MuteList");

    await act(async () => finishRequest());

    await screen.findByText("Your story is posted");
    expect(navigationRef.getRootState().routes.map((route) => route.name)).toEqual(["Tabs", "MuteList"]);
  });

  test("needs a category", async () => {
    await renderCompose();
    fireEvent.changeText(getBodyInput(), BODY);

    await pressButton("Post");

    expect(await screen.findByText("Choose a category for your story.")).toBeOnTheScreen();
  });

  test("refuses 2001 characters", async () => {
    await renderCompose();
    await writeStory("❤️‍🔥".repeat(2001));

    await pressButton("Post");

    expect(await screen.findByText("That's over the limit. Shorten it a little.")).toBeOnTheScreen();
  });

  test("shows the reason for a refusal", async () => {
    await renderCompose({ routes: { "POST /posts": refuse(429, "daily_limit_reached") } });
    await writeStory(BODY);

    await pressButton("Post");

    expect(await screen.findByText("Limit reached, try again tomorrow")).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  test("is restored after a restart, with its photo and anonymity", async () => {
    const { restart } = await renderCompose();
    await writeStory(BODY);
    await addPhoto();
    await userEvent.press(screen.getByRole("switch", { name: "Post without my name" }));

    await restart(["Compose"]);

    expect(getBodyInput()).toHaveDisplayValue(BODY);
    expect(screen.getByText("1 of 4 photos")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Post without my name" })).toBeChecked();
  });

  test("is empty after a post, even when a last text change follows the tap", async () => {
    await renderCompose();
    await writeStory(BODY);
    const { onChangeText } = getBodyInput().props;
    await pressButton("Post");
    await act(async () => onChangeText(`${BODY}!`));
    await findPostDetail();

    await navigate("Compose");

    expect(getBodyInput()).toHaveDisplayValue("");
  });

  test("is kept when the server refuses a photo", async () => {
    const { restart } = await renderCompose({ routes: { "POST /media": refuse(415, "unsupported_media_type") } });
    await writeStory(BODY);
    await addPhoto();
    await pressButton("Post");
    await screen.findByText(/That kind of file isn't supported/);

    await restart(["Compose"]);

    expect(getBodyInput()).toHaveDisplayValue(BODY);
    expect(screen.getByText("1 of 4 photos")).toBeOnTheScreen();
  });

  test("follows the changes of a second Compose that was opened above", async () => {
    await renderCompose();
    await writeStory("First line");
    await navigate("MuteList");
    await navigate("Compose");
    fireEvent.changeText(getBodyInput(), BODY);

    await pressButton("Close");
    await pressButton("Back");

    expect(getBodyInput()).toHaveDisplayValue(BODY);
  });

  test("keeps its category when another screen suggests one", async () => {
    await renderCompose({
      route: ["Compose", { category: "advice" }],
      state: { draft: { category: "secret", body: BODY } },
    });

    expect(screen.getByRole("radio", { name: "Secret love" })).toBeChecked();
  });

  test("is erased with its photos when discarded", async () => {
    const { services } = await renderCompose();
    await writeStory(BODY);
    await addPhoto();

    await pressButton("Discard story");
    await pressButton("Discard");
    await navigate("Compose");

    expect(getBodyInput()).toHaveDisplayValue("");
    expect(services.photoFiles.paths.size).toBe(0);
  });
});

describe("photos", () => {
  test("are limited to four", async () => {
    const { services } = await renderCompose();
    await addPhoto();
    services.photoPicker.uris = Array(6).fill("file:///cache/picked.jpg");

    await pressButton("Add photos");

    expect(await screen.findByText("4 of 4 photos")).toBeOnTheScreen();
  });

  test("show their upload progress", async () => {
    await renderCompose({ routes: { "POST /media": neverRespond } });
    await writeStory(BODY);
    await addPhoto();

    await pressButton("Post");

    expect(await screen.findByRole("progressbar", { name: "Uploading photo 1", value: { now: 50 } })).toBeOnTheScreen();
  });

  test("without permission link to the system settings", async () => {
    const { services } = await renderCompose();
    services.photoPicker.isDenied = true;
    await pressButton("Add photos");

    await userEvent.press(await screen.findByRole("button", { name: "Settings" }));

    expect(services.systemSettings.open).toHaveBeenCalled();
  });

  test("that cannot be decoded are reported", async () => {
    const { services } = await renderCompose();
    services.photoPicker.pickPhotos = () => Promise.reject(new Error("Cannot decode the image."));

    await pressButton("Add photos");

    expect(await screen.findByText("Couldn't add that photo. Try another one.")).toBeOnTheScreen();
  });
});

describe("a phone number in the story", () => {
  test("can be removed", async () => {
    await renderCompose();
    await writeStory("Call ０９０－１２３４－５６７８ tonight");

    await pressButton("Remove");

    expect(getBodyInput()).toHaveDisplayValue("Call tonight");
  });

  test("does not block posting", async () => {
    const { server } = await renderCompose();
    await writeStory("Call 090-1234-5678");

    await pressButton("Post");

    await findPostDetail();
    expect(server.getPosts()).toMatchObject([{ body: "Call 090-1234-5678" }]);
  });
});

describe("a premium background", () => {
  test("opens Premium for a member without it", async () => {
    await renderCompose();

    await userEvent.press(screen.getByRole("radio", { name: "Starlight, needs Premium" }));

    expect(await screen.findByRole("heading", { name: "Premium" })).toBeOnTheScreen();
  });

  test("is unlocked for a subscriber who launches offline", async () => {
    await renderCompose({ isConnected: false, state: { entitlement: { premium: true } } });

    await userEvent.press(screen.getByRole("radio", { name: "Starlight" }));

    expect(screen.getByRole("radio", { name: "Starlight" })).toBeChecked();
  });
});
