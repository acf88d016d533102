import { useColor } from "../../context/ThemeContext";

/** A decorative Lucide icon. `color` is a palette key or a literal colour. */
export default function Icon({ icon: LucideIcon, size = 20, color = "text", filled = false, ...iconProps }) {
  const iconColor = useColor(color);
  return <LucideIcon aria-hidden size={size} color={iconColor} fill={filled ? iconColor : "none"} {...iconProps} />;
}
