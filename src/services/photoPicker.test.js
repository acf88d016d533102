import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { JPEG: "jpeg" } }));

function preparePhotos({ count = 1, width = 800, height = 600 } = {}) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate = () => context;
  launchImageLibraryAsync.mockResolvedValue({ assets: Array(count).fill({ uri: "file:///cache/IMG_0001.heic" }) });
  return context;
}

test("a HEIC photo is converted to JPEG", async () => {
  preparePhotos();

  expect(await photoPicker.pickPhotos(1)).toEqual(["file:///cache/converted.jpeg"]);
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 100 }, []],
])("the long edge of %j is at most 2048 pixels", async (size, expectedResizeCalls) => {
  const context = preparePhotos(size);

  await photoPicker.pickPhotos(1);

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});

test("photos beyond the limit are dropped", async () => {
  preparePhotos({ count: 5 });

  expect(await photoPicker.pickPhotos(2)).toHaveLength(2);
});

test("a cancelled picker gives no photos", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(4)).toEqual([]);
});
