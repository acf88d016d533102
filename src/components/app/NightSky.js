import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { BACKGROUNDS } from "../../theme/backgrounds";
import { ON_DARK_ARTWORK } from "../../theme/tokens";
import Gradient from "../ui/Gradient";

// Quadratic steps by irrational numbers scatter the stars, and identically on every launch.
const STARS = Array.from({ length: 64 }, (_, index) => ({
  cx: `${((index * index * Math.SQRT2) % 1) * 100}%`,
  cy: `${((index * Math.LN2) % 1) * 100}%`,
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
