import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { isNetworkError } from "../../api/errors";
import { getErrorMessage } from "../../i18n/errorMessages";
import Notice from "./Notice";

/** Gives the reason why a form's request failed, and offers to repeat it when the server was at fault. */
export default function RequestError({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;

  const canRetry = isNetworkError(error) || error.status >= 500;
  return (
    <Notice
      tone="danger"
      icon={isNetworkError(error) ? WifiOff : CircleAlert}
      message={getErrorMessage(error)}
      action={canRetry ? { label: t("retry"), onPress: () => onRetry() } : undefined}
    />
  );
}
