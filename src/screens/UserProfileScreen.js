import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import MemberProfile from "../components/profile/MemberProfile";
import OwnProfile from "../components/profile/OwnProfile";
import IconButton from "../components/ui/IconButton";
import { selectCurrentUser } from "../store/sessionSlice";

export default function UserProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwnProfile = useSelector((state) => selectCurrentUser(state).id === userId);
  const backButton = <IconButton icon={ChevronLeft} label={t("back")} onPress={() => navigation.goBack()} />;

  return isOwnProfile ? (
    <OwnProfile leading={backButton} />
  ) : (
    <MemberProfile key={userId} userId={userId} leading={backButton} />
  );
}
