import { SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** An inline action, such as the one in a banner. */
export default function TextButton({ label, color = "accent", ...touchableProps }) {
  return (
    <Touchable hitSlop={SPACING.md} {...touchableProps}>
      <AppText variant="footnoteStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
