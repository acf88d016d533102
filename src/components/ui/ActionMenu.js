import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "./Button";
import Icon from "./Icon";
import Row from "./Row";
import Sheet from "./Sheet";

/**
 * A sheet of actions that closes before the chosen one runs.
 * @param {{ actions: { label, subtitle?, icon?, onPress, destructive?, selected? }[] }} props
 */
export default function ActionMenu({ visible, onClose, title, actions }) {
  const { t } = useTranslation();

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      isContentDraggable
      footer={<Button label={t("cancel")} variant="secondary" onPress={onClose} />}
    >
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.subtitle}
            destructive={action.destructive}
            aria-selected={action.selected}
            trailing={action.selected ? <Icon icon={Check} color="accent" /> : null}
            showChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
