import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

export default function AndroidDateDialog({ visible, mode, value, onConfirm, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => {
        onConfirm(selectedValue);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    if (!visible) return undefined;
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [visible, mode]);

  return null;
}
