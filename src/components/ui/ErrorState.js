import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errorMessages";
import EmptyState from "./EmptyState";

/** Replaces content that failed to load with the reason for the RTK Query `error` and a retry button. */
export default function ErrorState({ error, onRetry, compact }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = { label: t("retry"), onPress: onRetry };

  return isOnline ? (
    <EmptyState
      icon={CloudAlert}
      title={t("states.errorTitle")}
      message={getErrorMessage(error)}
      action={action}
      compact={compact}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title={t("states.offlineTitle")}
      message={t("states.offlineMessage")}
      action={action}
      compact={compact}
    />
  );
}
