import { View } from "react-native";

/** Pick a value with `fireEvent(screen.getByTestId("date-picker"), "pick", date)`. */
function FakeDateDialog({ visible, onConfirm, onClose }) {
  function pickValue(value) {
    onConfirm(value);
    onClose();
  }
  return visible ? <View testID="date-picker" onPick={pickValue} /> : null;
}

export function createFakeDatePicker() {
  return { Dialog: FakeDateDialog };
}
