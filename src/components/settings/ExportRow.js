import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useDownloadExportMutation } from "../../api/account";
import { useServices } from "../../context/ServicesContext";
import { useTheme } from "../../context/ThemeContext";
import useErrorToast from "../../hooks/useErrorToast";
import Row from "../ui/Row";

const ZIP_FILE_TYPE = { mimeType: "application/zip", UTI: "public.zip-archive" };

export default function ExportRow() {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const { sharing } = useServices();
  const showErrorToast = useErrorToast();
  const [downloadExport, { isLoading }] = useDownloadExportMutation();

  function shareExport() {
    downloadExport()
      .unwrap()
      .then((uri) => sharing.shareFile(uri, { ...ZIP_FILE_TYPE, dialogTitle: t("export.title") }))
      .catch(showErrorToast);
  }

  return (
    <Row
      icon={Download}
      title={t("export.title")}
      subtitle={t(isLoading ? "export.preparing" : "export.subtitle")}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : null}
      disabled={isLoading}
      onPress={shareExport}
    />
  );
}
