import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PartyPopper from "lucide-react-native/icons/party-popper";
import UserPlus from "lucide-react-native/icons/user-plus";

export const NOTIFICATION_TYPES = {
  like: { icon: Heart, getColor: (colors) => colors.accent },
  comment: { icon: MessageCircle, getColor: (colors) => colors.categories.oshi },
  follow: { icon: UserPlus, getColor: (colors) => colors.success },
  event: { icon: PartyPopper, getColor: (colors) => colors.premium },
};
