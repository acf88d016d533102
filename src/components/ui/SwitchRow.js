import { playLightHaptic } from "../../utils/haptics";
import Row from "./Row";
import SwitchIndicator from "./SwitchIndicator";

/** A row whose whole area toggles its switch. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  function toggleValue() {
    playLightHaptic();
    onValueChange(!value);
  }

  return (
    <Row
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      trailing={<SwitchIndicator value={value} />}
      onPress={toggleValue}
      {...rowProps}
    />
  );
}
