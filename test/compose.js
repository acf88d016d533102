import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { createFakePostServer } from "./fakes/postServer";
import { renderApp } from "./renderApp";

/** Renders the app on Compose against a fake post server. Takes the options of `renderApp`, and the server's `posts`. */
export async function renderCompose({ posts, routes, ...options } = {}) {
  const server = createFakePostServer(posts);
  const app = await renderApp({ route: ["Compose"], ...options, routes: { ...server.routes, ...routes } });
  return { ...app, server };
}

export function getBodyInput() {
  return screen.getByLabelText("Your story");
}

export function pressButton(name) {
  return userEvent.press(screen.getByRole("button", { name }));
}

export async function writeStory(body) {
  await userEvent.press(screen.getByRole("radio", { name: "One-sided" }));
  fireEvent.changeText(getBodyInput(), body);
}

export async function addPhoto() {
  await pressButton("Add photos");
  await screen.findByRole("button", { name: "Remove photo 1" });
}

export function findPostDetail() {
  return screen.findByRole("heading", { name: "Story" });
}
