import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";

import { useUnmuteUserMutation } from "../../api/users";
import { useToast } from "../../context/ToastContext";
import useErrorToast from "../../hooks/useErrorToast";
import Button from "../ui/Button";

export default function UnmuteButton({ user }) {
  const { t } = useTranslation("profile");
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [sendUnmute, { isLoading }] = useUnmuteUserMutation();
  const name = user.display_name;

  async function unmuteUser() {
    const { error } = await sendUnmute({ id: user.id });
    if (error) showErrorToast(error);
    else showToast({ icon: Volume2, message: t("mute.undone", { name }) });
  }

  return (
    <Button
      size="small"
      variant="secondary"
      label={t("mute.undo")}
      aria-label={t("mute.undoLabel", { name })}
      loading={isLoading}
      onPress={unmuteUser}
    />
  );
}
