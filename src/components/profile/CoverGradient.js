import { BACKGROUNDS } from "../../theme/backgrounds";
import Gradient from "../ui/Gradient";

const TOP_RIGHT = { x: 1, y: 0 };

/** The gradient is horizontal, so that the fixed bar and the part of the cover that scrolls join without a seam. */
export default function CoverGradient(props) {
  return <Gradient colors={BACKGROUNDS.dusk.gradient} end={TOP_RIGHT} {...props} />;
}
