import AtSign from "lucide-react-native/icons/at-sign";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Crown from "lucide-react-native/icons/crown";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useDeleteMeMutation } from "../api/account";
import ExportRow from "../components/settings/ExportRow";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import Notice from "../components/ui/Notice";
import RequestError from "../components/ui/RequestError";
import Row from "../components/ui/Row";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import useConfirm from "../hooks/useConfirm";
import { selectCurrentUser, sessionEnded } from "../store/sessionSlice";

const ICONS_BY_CONSEQUENCE = { stories: MessageCircle, calendar: CalendarHeart, profile: AtSign };

export default function DeleteAccountScreen() {
  const { t } = useTranslation("settings", { keyPrefix: "deleteAccount" });
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { handle } = useSelector(selectCurrentUser);
  const [deleteMe, request] = useDeleteMeMutation();

  async function deleteAccount() {
    const question = { icon: Trash, destructive: true, ...t("dialog", { handle, returnObjects: true }) };
    if (!(await confirm(question))) return;
    const { error } = await deleteMe();
    if (!error) dispatch(sessionEnded("deleted"));
  }

  return (
    <Screen
      scroll
      header={<StackHeader title={t("title")} />}
      footer={
        <>
          <RequestError error={request.error} onRetry={deleteAccount} />
          <Button
            variant="danger"
            label={t("submit")}
            loading={request.isLoading || request.isSuccess}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <View>
        <AppText role="heading" variant="heading">
          {t("heading")}
        </AppText>
        <AppText variant="callout" color="textMuted">
          {t("summary")}
        </AppText>
      </View>
      <RowGroup>
        {Object.entries(ICONS_BY_CONSEQUENCE).map(([name, icon]) => (
          <Row key={name} icon={icon} title={t(`${name}.title`)} subtitle={t(`${name}.subtitle`, { handle })} />
        ))}
      </RowGroup>
      <Notice icon={Crown} message={t("subscription")} />
      <RowGroup title={t("beforeLeaving")}>
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}
