import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";
import { selectCurrentUser } from "../store/sessionSlice";

/**
 * `pickPhotos(limit)` resolves to the `photoFiles` paths of the chosen photos, which the caller then owns. It resolves
 * to none after a cancel, after a failure, which shows a toast, and without permission, which sets `isDenied`.
 */
export default function usePhotoPicker() {
  const { t } = useTranslation("compose");
  const { photoFiles, photoPicker } = useServices();
  const showToast = useToast();
  const userId = useSelector((state) => selectCurrentUser(state).id);
  const [isPicking, setIsPicking] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function pickAndSavePhotos(limit) {
    const isPermissionDenied = await photoPicker.isPermissionDenied();
    setIsDenied(isPermissionDenied);
    if (isPermissionDenied) return [];
    const uris = await photoPicker.pickPhotos(limit);
    return Promise.all(uris.map((uri) => photoFiles.save(userId, uri)));
  }

  function reportFailure() {
    showToast({ icon: ImageOff, message: t("photos.pickFailed") });
    return [];
  }

  function pickPhotos(limit) {
    setIsPicking(true);
    return pickAndSavePhotos(limit)
      .catch(reportFailure)
      .finally(() => setIsPicking(false));
  }

  return { pickPhotos, isPicking, isDenied };
}
