import MessageCircle from "lucide-react-native/icons/message-circle";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import EventPickerRow from "../event/EventPickerRow";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";

export default function ComposeOptions({ control, isPublished, mayBePublished }) {
  const { t } = useTranslation("compose");
  const { field: eventId } = useController({ control, name: "eventId" });
  const { field: allowComments } = useController({ control, name: "allowComments" });
  const { field: isAnonymous } = useController({ control, name: "isAnonymous" });

  return (
    <>
      {mayBePublished && !isAnonymous.value ? (
        <Notice icon={ShieldAlert} message={t("anonymous.mayBePublished")} />
      ) : null}
      <RowGroup>
        {isPublished ? null : (
          <SwitchRow
            icon={VenetianMask}
            title={t("anonymous.title")}
            subtitle={isAnonymous.value ? t("anonymous.hint") : undefined}
            value={isAnonymous.value}
            onValueChange={isAnonymous.onChange}
          />
        )}
        {isPublished && isAnonymous.value ? (
          <Row icon={VenetianMask} title={t("anonymous.postedTitle")} subtitle={t("anonymous.postedHint")} />
        ) : null}
        <SwitchRow
          icon={MessageCircle}
          title={t("allowComments")}
          value={allowComments.value}
          onValueChange={allowComments.onChange}
        />
        <EventPickerRow eventId={eventId.value} onChange={eventId.onChange} />
      </RowGroup>
    </>
  );
}
