import { screen } from "@testing-library/react-native";

import { buildPage } from "./fakeApi";
import { renderApp } from "./renderApp";

/** Renders Home with `post` as the only card of its feed. */
export async function renderPostCard(post, routes) {
  const app = await renderApp({
    routes: { "GET /feeds/following": buildPage([post]), "GET /posts/:id": post, ...routes },
  });
  await screen.findByRole("button", { name: "Story options" });
  return app;
}

export async function renderPostDetail(post, routes) {
  const app = await renderApp({
    route: ["PostDetail", { postId: post.id }],
    routes: { "GET /posts/:id": post, ...routes },
  });
  await screen.findByRole("button", { name: "Story options" });
  return app;
}
