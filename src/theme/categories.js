import Coffee from "lucide-react-native/icons/coffee";
import Flower2 from "lucide-react-native/icons/flower-2";
import Gem from "lucide-react-native/icons/gem";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import MoonStar from "lucide-react-native/icons/moon-star";
import Rainbow from "lucide-react-native/icons/rainbow";
import Star from "lucide-react-native/icons/star";
import Telescope from "lucide-react-native/icons/telescope";

export const CATEGORY_ICONS = {
  mutual: HeartHandshake,
  one_sided: Flower2,
  secret: MoonStar,
  married: Gem,
  same_sex: Rainbow,
  oshi: Star,
  advice: MessageCircleQuestionMark,
  seeking: Telescope,
  other: Coffee,
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS);

/** Returns all categories with `interests` first, each group in the default order. */
export function orderCategories(interests) {
  return [
    ...CATEGORIES.filter((category) => interests.includes(category)),
    ...CATEGORIES.filter((category) => !interests.includes(category)),
  ];
}
