import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";

import { useFollowUserMutation, useUnfollowUserMutation } from "../../api/users";
import { useToast } from "../../context/ToastContext";
import { getErrorMessage } from "../../i18n/errorMessages";
import { playLightHaptic } from "../../utils/haptics";
import Button from "../ui/Button";

export default function FollowButton({ user }) {
  const { t } = useTranslation("profile");
  const showToast = useToast();
  const [followUser, followRequest] = useFollowUserMutation();
  const [unfollowUser, unfollowRequest] = useUnfollowUserMutation();

  async function toggleFollow() {
    playLightHaptic();
    const { error } = await (user.is_following ? unfollowUser : followUser)({ id: user.id });
    if (error) showToast({ icon: UserX, message: getErrorMessage(error) });
  }

  return (
    <Button
      size="small"
      variant={user.is_following ? "secondary" : "primary"}
      label={t(user.is_following ? "unfollow" : "follow")}
      // Opposite requests in flight together could be applied in either order.
      disabled={followRequest.isLoading || unfollowRequest.isLoading}
      onPress={toggleFollow}
    />
  );
}
