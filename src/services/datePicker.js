import { Platform } from "react-native";
import AndroidDateDialog from "../components/datePicker/AndroidDateDialog";
import IosDateDialog from "../components/datePicker/IosDateDialog";

/**
 * `Dialog` takes `{visible, title, mode: "date" | "time", value: Date, onConfirm, onClose}`.
 * `onConfirm` receives `value` with its date or its time replaced, and `onClose` follows it.
 */
export const datePicker = { Dialog: Platform.OS === "ios" ? IosDateDialog : AndroidDateDialog };
