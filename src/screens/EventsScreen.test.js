import { screen } from "@testing-library/react-native";

import { buildEvent } from "../../test/builders";
import { buildPage } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

test("lists active events before past ones", async () => {
  const events = [buildEvent({ title: "Summer fireworks", status: "past" }), buildEvent({ title: "First snow" })];

  await renderApp({ route: ["Events"], routes: { "GET /events": buildPage(events) } });

  await screen.findByText("Past events");
  const labels = screen.getAllByText(/Happening now|Past events|First snow|Summer fireworks/);
  expect(labels.map((label) => label.props.children)).toEqual([
    "Happening now",
    "First snow",
    "Past events",
    "Summer fireworks",
  ]);
});

test("says when there are no events", async () => {
  await renderApp({ route: ["Events"] });

  expect(await screen.findByText("No events yet")).toBeOnTheScreen();
});
