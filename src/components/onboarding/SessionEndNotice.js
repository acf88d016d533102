import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectEndReason } from "../../store/sessionSlice";
import Notice from "../ui/Notice";

const NOTICES = {
  expired: { icon: Clock, tone: "premium", messageKey: "errors:unauthorized" },
  banned: { icon: Ban, tone: "danger", messageKey: "errors:account_banned" },
  deleted: { icon: CircleCheck, tone: "success", messageKey: "onboarding:welcome.accountDeleted" },
};

/** Explains why the member is back at the welcome screen, unless they signed out. */
export default function SessionEndNotice() {
  const { t } = useTranslation();
  const notice = NOTICES[useSelector(selectEndReason)];
  return notice ? <Notice icon={notice.icon} tone={notice.tone} message={t(notice.messageKey)} /> : null;
}
