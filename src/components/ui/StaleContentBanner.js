import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import OfflineBanner from "./OfflineBanner";

/** Says why the data of `query` may be out of date: the device is offline, or the last refresh failed. */
export default function StaleContentBanner({ query, offlineMessage, ...bannerProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner message={offlineMessage} {...bannerProps} />;
  }
  if (query.isError && !query.isFetchNextPageError) {
    return <OfflineBanner icon={CloudAlert} message={t("states.refreshFailed")} {...bannerProps} />;
  }
  return null;
}
