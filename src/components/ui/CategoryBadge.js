import { useTranslation } from "react-i18next";

import { useTheme } from "../../context/ThemeContext";
import { CATEGORY_ICONS } from "../../theme/categories";
import Badge from "./Badge";

export default function CategoryBadge({ category, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Badge
      label={t(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      color={colors.categories[category]}
      style={style}
    />
  );
}
