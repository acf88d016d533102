import ImageOff from "lucide-react-native/icons/image-off";
import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import Notice from "../ui/Notice";

export default function PhotoPermissionBanner() {
  const { t } = useTranslation("compose");
  const { systemSettings } = useServices();

  return (
    <Notice
      icon={ImageOff}
      message={t("photos.permissionDenied")}
      action={{ label: t("common:openSettings"), onPress: () => systemSettings.open() }}
    />
  );
}
