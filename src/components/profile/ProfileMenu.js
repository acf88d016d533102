import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useMuteUser from "../../hooks/useMuteUser";
import ReportSheet from "../moderation/ReportSheet";
import ActionMenu from "../ui/ActionMenu";
import IconButton from "../ui/IconButton";

export default function ProfileMenu({ user }) {
  const { t } = useTranslation("profile");
  const muteUser = useMuteUser();
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState(null);

  const muteAction = { icon: VolumeX, label: t("mute.action"), onPress: () => muteUser(user) };
  const reportAction = {
    icon: Flag,
    label: t("report"),
    destructive: true,
    onPress: () => setReportTarget({ type: "user", id: user.id }),
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t("menu")} onPress={() => setIsOpen(true)} />
      <ActionMenu
        visible={isOpen}
        title={`@${user.handle}`}
        actions={user.is_muted ? [reportAction] : [muteAction, reportAction]}
        onClose={() => setIsOpen(false)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
