import Bookmark from "lucide-react-native/icons/bookmark";
import Heart from "lucide-react-native/icons/heart";
import Ticket from "lucide-react-native/icons/ticket";
import Utensils from "lucide-react-native/icons/utensils";

export const TAGS = {
  anniversary: { icon: Heart, getColor: (colors) => colors.accent },
  date: { icon: Utensils, getColor: (colors) => colors.categories.one_sided },
  plan: { icon: Ticket, getColor: (colors) => colors.categories.oshi },
  other: { icon: Bookmark, getColor: (colors) => colors.categories.other },
};
