import Cloud from "lucide-react-native/icons/cloud";
import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useDeletePasskeyMutation } from "../../api/passkeys";
import useConfirm from "../../hooks/useConfirm";
import useErrorToast from "../../hooks/useErrorToast";
import useFormat from "../../hooks/useFormat";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

/** @param {{ passkey: import("../../api/generated/types").Passkey }} props */
export default function PasskeyRow({ passkey }) {
  const { t } = useTranslation("settings");
  const { formatDate } = useFormat();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const [deletePasskey, request] = useDeletePasskeyMutation();
  const createdDate = formatDate(passkey.created_at);
  const lastUse = passkey.last_used_at
    ? t("passkeys.lastUsed", { date: formatDate(passkey.last_used_at) })
    : t("passkeys.neverUsed");

  async function removePasskey() {
    const question = { icon: Trash, destructive: true, ...t("passkeys.removeDialog", { returnObjects: true }) };
    if (!(await confirm(question))) return;
    const { error } = await deletePasskey({ id: passkey.id });
    if (error) showErrorToast(error);
  }

  return (
    <Row
      icon={passkey.is_synced ? Cloud : KeyRound}
      title={t(passkey.is_synced ? "passkeys.synced" : "passkeys.deviceBound")}
      titleVariant="name"
      subtitle={`${t("passkeys.added", { date: createdDate })}\n${lastUse}`}
      trailing={
        <IconButton
          icon={Trash}
          color="danger"
          label={t("passkeys.remove", { date: createdDate })}
          loading={request.isLoading}
          onPress={removePasskey}
        />
      }
    />
  );
}
