import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useDispatch, useStore } from "react-redux";

import { useToast } from "../context/ToastContext";
import { getRefusalMessage } from "../i18n/refusalMessages";
import { selectIsOnline } from "../store/deviceSlice";
import { deliverItem } from "../store/outboxDelivery";
import { playSuccessHaptic } from "../utils/haptics";
import usePostedToast from "./usePostedToast";

/**
 * Returns `submitItem(id)`, which sends a queued item from Compose and then leaves the screen. It resolves to the
 * refusal instead when the member is still there to correct it.
 */
export default function useOutboxSubmission() {
  const { t } = useTranslation("compose");
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const route = useRoute();
  const showToast = useToast();
  const showPostedToast = usePostedToast();

  // With a target, this removes Compose itself, also from under a screen that a notification has opened meanwhile.
  function closeCompose() {
    const stack = navigation.getState();
    const isOpen = stack.routes.some(({ key }) => key === route.key);
    if (isOpen) navigation.dispatch({ ...StackActions.pop(), target: stack.key });
  }

  return async (id) => {
    const { post, refusal } = await dispatch(deliverItem(id));
    const isFocused = navigation.isFocused();
    if (post) playSuccessHaptic();
    if (isFocused && refusal) return refusal;
    if (isFocused && post) {
      navigation.replace("PostDetail", { postId: post.id });
      return;
    }

    closeCompose();
    if (post) showPostedToast(post);
    else if (refusal) showToast({ message: getRefusalMessage(refusal) });
    else showToast({ icon: Clock, message: t(selectIsOnline(store.getState()) ? "outbox.waiting" : "outbox.offline") });
  };
}
