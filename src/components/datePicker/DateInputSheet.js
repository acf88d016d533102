import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

/** A sheet around an inline date or time input. Its selection applies only on Done. */
export default function DateInputSheet({ visible, title, value, renderInput, onConfirm, onClose }) {
  const { t } = useTranslation("common");
  const [selectedValue, setSelectedValue] = useState(null);

  function closeSheet() {
    setSelectedValue(null);
    onClose();
  }

  function confirmSelection() {
    onConfirm(selectedValue ?? value);
    closeSheet();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={closeSheet}
      footer={<Button label={t("done")} onPress={confirmSelection} />}
    >
      {renderInput(selectedValue ?? value, setSelectedValue)}
    </Sheet>
  );
}
