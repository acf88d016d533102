import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { CATEGORY_ICONS } from "../../theme/categories";
import Badge from "./Badge";

// On a narrower screen the icon would cut the author's name beside the badge short.
const MIN_WIDTH_FOR_ICON = 360;

export default function CategoryBadge({ category, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ICON;
  return (
    <Badge
      label={t(`categories.${category}`)}
      icon={isNarrow ? undefined : CATEGORY_ICONS[category]}
      compact={isNarrow}
      color={colors.categories[category]}
      style={style}
    />
  );
}
