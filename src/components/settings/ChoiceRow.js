import { useState } from "react";

import ActionMenu from "../ui/ActionMenu";
import Row from "../ui/Row";

/** A row that shows the chosen one of `options` (`{value, label, icon?}`) and opens a menu of them. */
export default function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const actions = options.map((option) => ({
    icon: option.icon,
    label: option.label,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));

  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={actions.find((action) => action.selected)?.label}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu visible={isMenuVisible} title={title} actions={actions} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}
