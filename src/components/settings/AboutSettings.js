import FileText from "lucide-react-native/icons/file-text";
import HandHeart from "lucide-react-native/icons/hand-heart";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import useOpenLegalPage from "../../hooks/useOpenLegalPage";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";

const ICONS_BY_PAGE = { guidelines: HandHeart, terms: FileText, privacy: ShieldCheck, contact: Mail };

export default function AboutSettings() {
  const { t } = useTranslation("settings");
  const openLegalPage = useOpenLegalPage();

  return (
    <RowGroup title={t("about.title")}>
      {Object.entries(ICONS_BY_PAGE).map(([page, icon]) => (
        <Row key={page} role="link" icon={icon} title={t(`about.${page}`)} onPress={() => openLegalPage(page)} />
      ))}
    </RowGroup>
  );
}
