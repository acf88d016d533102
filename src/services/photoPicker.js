import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Re-encodes any format that the system can decode, HEIC included, and drops its metadata. */
async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the orientation applied, which the picker's reported size may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, image].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}

export const photoPicker = {
  /** The system picker needs no permission, so none is requested; this reports an earlier refusal. */
  async isPermissionDenied() {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === ImagePicker.PermissionStatus.DENIED;
  },

  /** Resolves to the URIs of at most `limit` temporary JPEG files, or to none after a cancel. */
  async pickPhotos(limit) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    const uris = [];
    // Some Android pickers ignore selectionLimit. Converting in sequence bounds the decoded memory.
    for (const asset of (assets ?? []).slice(0, limit)) {
      uris.push(await convertToJpeg(asset.uri));
    }
    return uris;
  },
};
