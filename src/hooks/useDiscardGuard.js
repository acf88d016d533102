import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import useConfirm from "./useConfirm";

/**
 * While `hasUnsavedChanges`, asks before the screen is left by its header, the back button or a swipe.
 * Returns `leaveScreen()`, which goes back without asking, for use after a save.
 */
export default function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t("discardDialog.title"),
      message: t("discardDialog.message"),
      confirmLabel: t("discard"),
      cancelLabel: t("discardDialog.keepEditing"),
      destructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    isLeavingAllowedRef.current = true;
    // The member may have left while the save was in flight.
    if (navigation.isFocused()) navigation.goBack();
  };
}
