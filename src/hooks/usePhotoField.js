import { useEffect, useState } from "react";

import { useUploadPhotoMutation } from "../api/media";
import { useServices } from "../context/ServicesContext";
import useMediaUrl from "./useMediaUrl";
import usePhotoPicker from "./usePhotoPicker";

/**
 * One optional photo of a form, which stays on the device until the form is saved.
 * `uploadPhoto()` resolves to the URL to save, or to null without a photo, and rejects with an `ApiError`.
 * @param {import("../api/generated/types").MediaPurpose} purpose
 * @param {string | null} savedUrl The photo that the server holds.
 */
export default function usePhotoField(purpose, savedUrl) {
  const { photoFiles } = useServices();
  const resolveMediaUrl = useMediaUrl();
  const { pickPhotos, isPicking, isDenied } = usePhotoPicker();
  const [sendPhoto] = useUploadPhotoMutation();
  const [{ path, url }, setPhoto] = useState({ path: null, url: savedUrl });

  useEffect(() => {
    if (path) return () => photoFiles.remove(path);
  }, [path, photoFiles]);

  async function pickPhoto() {
    const [pickedPath] = await pickPhotos(1);
    if (pickedPath) setPhoto({ path: pickedPath, url: null });
  }

  async function uploadPhoto() {
    if (url || !path) return url;
    const image = await sendPhoto({ path, purpose }).unwrap();
    setPhoto((photo) => (photo.path === path ? { path, url: image.url } : photo));
    return image.url;
  }

  return {
    previewUri: path ? photoFiles.getUri(path) : url && resolveMediaUrl(url),
    isChanged: path !== null || url !== savedUrl,
    isPicking,
    isDenied,
    pickPhoto,
    removePhoto: () => setPhoto({ path: null, url: null }),
    uploadPhoto,
  };
}
