import BookHeart from "lucide-react-native/icons/book-heart";
import UserX from "lucide-react-native/icons/user-x";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";

import { useGetUserQuery } from "../../api/users";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import Screen from "../ui/Screen";
import StackHeader from "../ui/StackHeader";
import FollowButton from "./FollowButton";
import ProfileHeader from "./ProfileHeader";
import ProfileLayout from "./ProfileLayout";
import ProfileMenu from "./ProfileMenu";
import UnmuteButton from "./UnmuteButton";

/** The profile of another member. */
export default function MemberProfile({ userId, leading }) {
  const { t } = useTranslation("profile");
  const {
    data: user,
    error,
    isFetching,
    refetch,
  } = useGetUserQuery({ id: userId }, { refetchOnMountOrArgChange: true });
  const name = user?.display_name;
  const isUnavailable = error?.code === "not_found";

  if (error && !isFetching && (isUnavailable || !user)) {
    return (
      <Screen scroll header={<StackHeader title={t("title")} />}>
        {isUnavailable ? (
          <EmptyState icon={UserX} title={t("notFound.title")} message={t("notFound.message")} />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const ActionButton = user?.is_muted ? UnmuteButton : FollowButton;
  const emptyState = user?.is_muted ? (
    <EmptyState compact icon={VolumeX} title={t("mute.mutedTitle", { name })} message={t("mute.mutedMessage")} />
  ) : (
    <EmptyState compact icon={BookHeart} title={t("otherEmpty.title")} message={t("otherEmpty.message", { name })} />
  );

  return (
    <ProfileLayout
      userId={userId}
      name={name}
      leading={leading}
      trailing={user ? <ProfileMenu user={user} /> : null}
      header={<ProfileHeader user={user} action={user ? <ActionButton user={user} /> : null} />}
      empty={user ? emptyState : null}
      onRefresh={refetch}
    />
  );
}
