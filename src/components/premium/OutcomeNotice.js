import CircleAlert from "lucide-react-native/icons/circle-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../i18n/errorMessages";
import Notice from "../ui/Notice";

const APPEARANCES_BY_STATUS = {
  pending: { icon: Hourglass, tone: "premium" },
  unconfirmed: { icon: Hourglass, tone: "premium" },
  cancelled: { icon: Info, tone: "textMuted" },
  inactive: { icon: Info, tone: "textMuted" },
  failed: { icon: CircleAlert, tone: "danger" },
  refused: { icon: CircleAlert, tone: "danger" },
};

/** @param {{ outcome: import("../../services/billing/createBilling").Outcome }} props An outcome other than "active". */
export default function OutcomeNotice({ outcome: { status, error } }) {
  const { t } = useTranslation("premium");
  const message = status === "refused" ? getErrorMessage(error) : t(`outcomes.${status}`);
  return <Notice {...APPEARANCES_BY_STATUS[status]} message={message} />;
}
