import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { getRefusalMessage } from "../../i18n/refusalMessages";
import { selectIsOnline } from "../../store/deviceSlice";
import { selectOutboxItem, selectUploadProgress } from "../../store/outboxSlice";
import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconCircle from "../ui/IconCircle";

const ICONS_BY_STATUS = {
  offline: { icon: Clock, color: "premium" },
  waiting: { icon: Clock, color: "premium" },
  sending: { icon: CloudUpload, color: "success" },
  paused: { icon: PenLine, color: "accent" },
  refused: { icon: CircleAlert, color: "danger" },
};

function selectDisplayStatus(state, id) {
  const status = selectOutboxItem(state, id)?.status;
  if (status !== "queued") return status;
  if (!selectIsOnline(state)) return "offline";
  return selectUploadProgress(state, id) ? "sending" : "waiting";
}

export default function OutboxCard({ id }) {
  const { t } = useTranslation("compose");
  const navigation = useNavigation();
  const item = useSelector((state) => selectOutboxItem(state, id));
  const status = useSelector((state) => selectDisplayStatus(state, id));

  return (
    <Card
      accessibilityHint={t("outbox.editHint")}
      onPress={() => navigation.navigate("Compose", { outboxId: id })}
      style={styles.card}
    >
      <IconCircle {...ICONS_BY_STATUS[status]} />
      <View style={styles.labels}>
        <AppText variant="name">{t(`outbox.${status}`)}</AppText>
        {item.error ? (
          <AppText variant="caption" color="danger">
            {getRefusalMessage(item.error)}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {item.draft.body}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, borderStyle: "dashed" },
  labels: { flex: 1, gap: 1 },
});
