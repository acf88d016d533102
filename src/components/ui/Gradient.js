import { LinearGradient } from "expo-linear-gradient";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The app's diagonal gradient through `colors`. */
export default function Gradient(props) {
  return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
