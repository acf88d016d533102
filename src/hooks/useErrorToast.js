import CircleAlert from "lucide-react-native/icons/circle-alert";

import { useToast } from "../context/ToastContext";
import { getErrorMessage } from "../i18n/errorMessages";

/** Returns `showErrorToast(error)`, which gives the reason for an `ApiError`. */
export default function useErrorToast() {
  const showToast = useToast();
  return (error) => showToast({ icon: CircleAlert, message: getErrorMessage(error) });
}
