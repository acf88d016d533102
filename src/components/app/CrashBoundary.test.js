import { fireEventAsync, render, screen } from "@testing-library/react-native";

import App from "../../../App";
import { prepareDevice } from "../../../test/prepareDevice";

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test("a launch that fails can be restarted from the crash screen", async () => {
  const services = await prepareDevice();
  jest.spyOn(services.secureStore, "getItemAsync").mockRejectedValueOnce(new Error("The keychain is locked"));
  render(<App services={services} />);

  await fireEventAsync.press(await screen.findByRole("button", { name: "Restart Koyoi" }));

  expect(await screen.findByText("Follow people to fill your timeline")).toBeOnTheScreen();
});
