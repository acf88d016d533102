import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";

import { commentsApi } from "../../api/comments";
import useConfirm from "../../hooks/useConfirm";
import useMutationWithToast from "../../hooks/useMutationWithToast";
import useMuteUser from "../../hooks/useMuteUser";
import ActionMenu from "../ui/ActionMenu";

export default function CommentMenu({ comment, isOwnPost, onClose, onReport }) {
  const { t } = useTranslation("post");
  const confirm = useConfirm();
  const muteUser = useMuteUser();
  const runMutation = useMutationWithToast();

  async function deleteComment() {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t("comments.deleteTitle"),
      message: t("comments.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    const args = { id: comment.id, postId: comment.post_id };
    await runMutation(commentsApi.endpoints.deleteComment, args, { icon: Trash, message: t("comments.deleted") });
  }

  const { author, is_own: isOwn } = comment;
  const actions = [
    !isOwn &&
      author && { icon: VolumeX, label: t("menu.mute", { handle: author.handle }), onPress: () => muteUser(author) },
    !isOwn && { icon: Flag, label: t("menu.report"), onPress: onReport, destructive: true },
    (isOwn || isOwnPost) && { icon: Trash, label: t("comments.delete"), onPress: deleteComment, destructive: true },
  ];

  return <ActionMenu visible onClose={onClose} actions={actions.filter(Boolean)} />;
}
