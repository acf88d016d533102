import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";

import { postsApi } from "../../api/posts";
import useConfirm from "../../hooks/useConfirm";
import useMutationWithToast from "../../hooks/useMutationWithToast";
import useMuteUser from "../../hooks/useMuteUser";
import ActionMenu from "../ui/ActionMenu";

export default function PostMenu({ post, onClose, onReport, onRemoved }) {
  const { t } = useTranslation("post");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const muteUser = useMuteUser();
  const runMutation = useMutationWithToast();
  const args = { id: post.id };

  async function deletePost() {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t("menu.deleteTitle"),
      message: t("menu.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    const toast = { icon: Trash, message: t("menu.deleted") };
    if (await runMutation(postsApi.endpoints.deletePost, args, toast)) onRemoved?.();
  }

  async function hidePost() {
    const undoAction = { label: t("common:undo"), onPress: () => runMutation(postsApi.endpoints.unhidePost, args) };
    const toast = { icon: EyeOff, message: t("menu.hidden"), action: undoAction };
    if (await runMutation(postsApi.endpoints.hidePost, args, toast)) onRemoved?.();
  }

  async function muteAuthor() {
    if (await muteUser(post.author)) onRemoved?.();
  }

  const ownActions = [
    { icon: Pencil, label: t("menu.edit"), onPress: () => navigation.navigate("Compose", { postId: post.id }) },
    { icon: Trash, label: t("menu.delete"), onPress: deletePost, destructive: true },
  ];
  // Muting the author of an anonymous post would identify them, so only that post can be hidden.
  const readerActions = [
    post.author
      ? { icon: VolumeX, label: t("menu.mute", { handle: post.author.handle }), onPress: muteAuthor }
      : { icon: EyeOff, label: t("menu.hide"), onPress: hidePost },
    { icon: Flag, label: t("menu.report"), onPress: onReport, destructive: true },
  ];

  return <ActionMenu visible onClose={onClose} actions={post.is_own ? ownActions : readerActions} />;
}
