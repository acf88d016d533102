import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../../test/renderApp";
import { toInstant } from "../../utils/calendar/wallClock";
import IosDateDialog from "./IosDateDialog";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

async function pickMarch5() {
  await renderApp({
    route: ["CalendarEntry", { date: "2098-02-14" }],
    services: { datePicker: { Dialog: IosDateDialog } },
  });
  fireEvent.press(screen.getByLabelText("Date, Feb 14, 2098"));
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, toInstant("2098-03-05"));
}

test("applies the picked date on Done", async () => {
  await pickMarch5();

  fireEvent.press(screen.getByText("Done"));

  expect(await screen.findByLabelText("Date, Mar 5, 2098")).toBeOnTheScreen();
});

test("keeps the previous date when the sheet is closed", async () => {
  await pickMarch5();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByLabelText("Date, Feb 14, 2098")).toBeOnTheScreen();
});
