import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { usersApi } from "../api/users";
import { useToast } from "../context/ToastContext";
import { getErrorMessage } from "../i18n/errorMessages";
import useConfirm from "./useConfirm";

/** Returns `muteUser(user)`, which asks first, reports the outcome in a toast and resolves to whether it muted. */
export default function useMuteUser() {
  const { t } = useTranslation("profile");
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  return async ({ id, display_name: name }) => {
    const isConfirmed = await confirm({
      icon: VolumeX,
      title: t("mute.confirmTitle", { name }),
      message: t("mute.confirmMessage"),
      confirmLabel: t("mute.action"),
      destructive: true,
    });
    if (!isConfirmed) return false;

    const { error } = await dispatch(usersApi.endpoints.muteUser.initiate({ id }, { track: false }));
    showToast({ icon: VolumeX, message: error ? getErrorMessage(error) : t("mute.done", { name }) });
    return !error;
  };
}
