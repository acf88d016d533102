import { fireEvent, screen } from "@testing-library/react-native";

import { buildEvent } from "../../test/builders";
import { dropConnection } from "../../test/fakeApi";
import { buildModerator } from "../../test/moderationBuilders";
import { renderApp } from "../../test/renderApp";

function renderEditor({ event, routes }) {
  return renderApp({ user: buildModerator(), route: ["EventEditor", { event }], routes });
}

function publishEvent({ title, hashtag }) {
  fireEvent.changeText(screen.getByLabelText("Title"), title);
  fireEvent.changeText(screen.getByLabelText("Hashtag"), hashtag);
  fireEvent.press(screen.getByRole("button", { name: "Publish" }));
}

test("publishes the normalized title and hashtag", async () => {
  const { api } = await renderEditor({ routes: { "POST /events": buildEvent() } });

  publishEvent({ title: " First snow ", hashtag: "＃初雪" });

  await screen.findByText("Event saved");
  expect(api.getRequests("POST /events")[0].body).toMatchObject({ title: "First snow", hashtag: "初雪" });
});

test("keeps the typed text when publishing fails", async () => {
  await renderEditor({ routes: { "POST /events": dropConnection } });

  publishEvent({ title: "First snow", hashtag: "FirstSnow" });

  await screen.findByText(/Can't reach Koyoi/);
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("First snow");
});

test("refuses a period that ends before it starts", async () => {
  await renderEditor({ event: buildEvent() });
  fireEvent.press(screen.getAllByRole("button", { name: /^Ends/ })[0]);
  fireEvent(screen.getByTestId("date-picker"), "pick", new Date(2020, 0, 1));

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("The end must come after the start.")).toBeOnTheScreen();
});

test("saves an edit to the same event with its banner", async () => {
  const event = buildEvent({ banner_url: "/media/banner.jpg" });
  const { api } = await renderEditor({ event, routes: { "PATCH /events/:id": event } });
  fireEvent.changeText(screen.getByLabelText("Title"), "Late confessions");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Event saved");
  expect(api.getRequests("PATCH /events/:id")[0]).toMatchObject({
    params: { id: event.id },
    body: { title: "Late confessions", banner_url: "/media/banner.jpg" },
  });
});
