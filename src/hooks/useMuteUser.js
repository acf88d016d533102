import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";

import { usersApi } from "../api/users";
import useConfirm from "./useConfirm";
import useMutationWithToast from "./useMutationWithToast";

/** Returns `muteUser(user)`, which asks first, reports the outcome in a toast and resolves to whether it muted. */
export default function useMuteUser() {
  const { t } = useTranslation("profile");
  const confirm = useConfirm();
  const runMutation = useMutationWithToast();

  return async ({ id, display_name: name }) => {
    const isConfirmed = await confirm({
      icon: VolumeX,
      title: t("mute.confirmTitle", { name }),
      message: t("mute.confirmMessage"),
      confirmLabel: t("mute.action"),
      destructive: true,
    });
    const successToast = { icon: VolumeX, message: t("mute.done", { name }) };
    return isConfirmed && runMutation(usersApi.endpoints.muteUser, { id }, successToast);
  };
}
