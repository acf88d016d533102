/** Tests set `uris` to what the member picks, and `isDenied` to the permission state. */
export function createFakePhotoPicker() {
  const photoPicker = {
    uris: ["file:///cache/picked.jpg"],
    isDenied: false,
    isPermissionDenied: async () => photoPicker.isDenied,
    pickPhotos: async (limit) => photoPicker.uris.slice(0, limit),
  };
  return photoPicker;
}
