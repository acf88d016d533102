import HardDrive from "lucide-react-native/icons/hard-drive";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useToast } from "../context/ToastContext";
import { selectIsStorageFailing } from "../store/deviceSlice";

/** Tells the member when drafts and calendar entries cannot be written to the device. */
export default function useStorageWarning() {
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const isStorageFailing = useSelector(selectIsStorageFailing);

  useEffect(() => {
    if (isStorageFailing) showToast({ icon: HardDrive, message: t("storageFailed") });
  }, [isStorageFailing, showToast, t]);
}
