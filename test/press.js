import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses a control once it appears. It does not wait for the handler, which stays pending while a dialog is open. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl("button", name);
}
