import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { BACKGROUNDS } from "../../theme/backgrounds";
import { ON_DARK_ARTWORK } from "../../theme/tokens";
import Gradient from "../ui/Gradient";

const STAR_COUNT = 72;

// Quadratic steps by an irrational number scatter the stars identically on every launch.
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${(((index + 2) ** 2 * Math.E) % 1) * 100}%`,
  cy: `${((index + 0.5) / STAR_COUNT) * 100}%`,
  r: 0.6 + (index % 4) * 0.3,
  opacity: 0.25 + (index % 5) * 0.11,
}));

/** The full-screen backdrop of the welcome and lock screens, drawn without the network. */
export default function NightSky({ style, children }) {
  return (
    <Gradient colors={BACKGROUNDS.starlight.gradient} style={[styles.sky, style]}>
      <Svg aria-hidden width="100%" height="100%" style={styles.stars}>
        {STARS.map((star) => (
          <Circle key={star.cy} fill={ON_DARK_ARTWORK} {...star} />
        ))}
      </Svg>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1 },
  stars: { position: "absolute", inset: 0 },
});
