import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import AndroidDateDialog from "./AndroidDateDialog";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => DateTimePickerAndroid.open.mockClear());

function buildProps() {
  return { visible: true, mode: "date", value: new Date(), onConfirm: jest.fn(), onClose: jest.fn() };
}

test("confirms the picked value and closes", () => {
  const props = buildProps();
  const pickedValue = new Date("2098-03-05T12:00:00Z");
  render(<AndroidDateDialog {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, pickedValue);

  expect(props.onConfirm).toHaveBeenCalledWith(pickedValue);
  expect(props.onClose).toHaveBeenCalled();
});

test("does not reopen the system dialog when its parent renders again", () => {
  render(<AndroidDateDialog {...buildProps()} />);

  screen.rerender(<AndroidDateDialog {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
