import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useConfirm from "./useConfirm";

/** While `hasUnsavedChanges`, asks before the screen is left by its header, the back button or a swipe. */
export default function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t("discardDialog.title"),
      message: t("discardDialog.message"),
      confirmLabel: t("discard"),
      cancelLabel: t("discardDialog.keepEditing"),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
