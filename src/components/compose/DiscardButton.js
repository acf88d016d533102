import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import useConfirm from "../../hooks/useConfirm";
import IconButton from "../ui/IconButton";

/** Calls `onDiscard` once the member has confirmed. */
export default function DiscardButton({ onDiscard }) {
  const { t } = useTranslation("compose");
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("common:discard"),
      destructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return <IconButton icon={Trash} variant="plain" label={t("discard.label")} onPress={confirmDiscard} />;
}
