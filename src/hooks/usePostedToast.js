import { StackActions } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { useToast } from "../context/ToastContext";
import { navigationRef } from "../navigation/navigationRef";

/** Returns a function that announces a post which was published while the member was elsewhere. */
export default function usePostedToast() {
  const { t } = useTranslation("compose");
  const showToast = useToast();

  return (post) =>
    showToast({
      icon: CircleCheck,
      message: t("outbox.posted"),
      action: {
        label: t("outbox.view"),
        onPress: () => navigationRef.dispatch(StackActions.push("PostDetail", { postId: post.id })),
      },
    });
}
