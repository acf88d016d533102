import { screen, userEvent } from "@testing-library/react-native";

import { buildAuthor, buildMe, buildPost } from "../../test/builders";
import { pressButton } from "../../test/compose";
import { buildPage, neverRespond, refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

const AUTHOR = buildAuthor();
const USER = {
  ...AUTHOR,
  bio: "Tea first.",
  follower_count: 1,
  following_count: 96,
  is_following: false,
  is_muted: false,
};

async function renderProfile(routes) {
  const app = await renderApp({
    route: ["UserProfile", { userId: USER.id }],
    routes: { "GET /users/:id": USER, ...routes },
  });
  await screen.findByRole("heading", { name: "Maple" });
  return app;
}

async function muteFromMenu() {
  await pressButton("Profile options");
  await pressButton("Mute");
  await screen.findByText("Mute Maple?");
  await pressButton("Mute");
}

test("a profile shows the bio, counts and posts", async () => {
  const post = buildPost({ author: AUTHOR });

  await renderProfile({ "GET /users/:id/posts": buildPage([post]) });

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
  expect(screen.getByText("Tea first.")).toBeOnTheScreen();
  expect(screen.getByText("1 follower")).toBeOnTheScreen();
  expect(screen.getByText("96 following")).toBeOnTheScreen();
});

test("Follow updates the button and the count before the server answers", async () => {
  await renderProfile({ "PUT /users/:id/follow": neverRespond });

  await pressButton("Follow");

  expect(screen.getByRole("button", { name: "Unfollow" })).toBeOnTheScreen();
  expect(screen.getByText("2 followers")).toBeOnTheScreen();
});

test("a refused follow is rolled back with its reason", async () => {
  await renderProfile({ "PUT /users/:id/follow": refuse(403, "follow_unavailable") });

  await pressButton("Follow");

  await screen.findByText("You can't follow this person right now.");
  expect(screen.getByText("1 follower")).toBeOnTheScreen();
});

test("a follow refreshes the Following feed", async () => {
  const post = buildPost({ author: AUTHOR });
  const { api } = await renderProfile({ "PUT /users/:id/follow": null });
  api.on("GET /feeds/following", buildPage([post]));

  await pressButton("Follow");
  await pressButton("Back");

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test("a mute removes the member from the cached feed without reloading it", async () => {
  const mutedPost = buildPost({ author: AUTHOR, body: "By the muted member" });
  const anonymousPost = buildPost({ author: null, is_anonymous: true, body: "By nobody" });
  await renderProfile({ "GET /feeds/following": buildPage([mutedPost, anonymousPost]), "PUT /users/:id/mute": null });

  await muteFromMenu();
  await screen.findByText("Muted Maple");
  await pressButton("Back");

  expect(await screen.findByText(anonymousPost.body)).toBeOnTheScreen();
  expect(screen.queryByText(mutedPost.body)).not.toBeOnTheScreen();
});

test("a failed mute keeps the member's posts", async () => {
  const post = buildPost({ author: AUTHOR });
  await renderProfile({
    "GET /users/:id/posts": buildPage([post]),
    "PUT /users/:id/mute": refuse(500, "internal_error"),
  });

  await muteFromMenu();

  await screen.findByText("Something went wrong. Please try again.");
  expect(screen.getByText(post.body)).toBeOnTheScreen();
});

test("unmuting brings the member's posts back", async () => {
  const post = buildPost({ author: AUTHOR });
  const { api } = await renderProfile({
    "GET /users/:id": { ...USER, is_muted: true },
    "DELETE /users/:id/mute": null,
  });
  await screen.findByText("You muted Maple");
  api.on("GET /users/:id/posts", buildPage([post]));

  await pressButton("Unmute Maple");

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test("Report opens the reasons", async () => {
  await renderProfile();

  await pressButton("Profile options");
  await pressButton("Report");

  expect(await screen.findByRole("radio", { name: /Spam/ })).toBeOnTheScreen();
});

test("a closed account says that it is unavailable", async () => {
  await renderApp({ route: ["UserProfile", { userId: USER.id }] });

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

test("Retry loads a profile that failed", async () => {
  const { api } = await renderApp({
    route: ["UserProfile", { userId: USER.id }],
    routes: { "GET /users/:id": refuse(500, "internal_error") },
  });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.on("GET /users/:id", USER);

  await userEvent.press(retryButton);

  expect(await screen.findByRole("heading", { name: "Maple" })).toBeOnTheScreen();
});

test("the member's own id opens their own profile", async () => {
  const user = buildMe();

  await renderApp({ user, route: ["UserProfile", { userId: user.id }] });

  expect(await screen.findByRole("button", { name: "Edit profile" })).toBeOnTheScreen();
});
