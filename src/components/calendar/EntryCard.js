import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import useIsOnline from "../../hooks/useIsOnline";
import { SPACING } from "../../theme/tokens";
import { getReminderRule } from "../../utils/calendar/reminders";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import EntryPhoto from "./EntryPhoto";
import { TAGS } from "./tags";

const NOTE_LINE_COUNT = 4;

const SYNC_INDICATORS = {
  refused: { icon: CircleAlert, color: "danger" },
  waiting: { icon: CloudOff, color: "textMuted" },
  sending: { icon: CloudUpload, color: "textMuted" },
};

/** Returns a key of `SYNC_INDICATORS`, or null for a synced entry. */
function getSyncStatus(entry, isOnline) {
  if (entry.sync_state === "synced") return null;
  if (entry.refusal_code) return "refused";
  return isOnline ? "sending" : "waiting";
}

function formatTime(time) {
  return time.replace(/^0/, "");
}

function describeEntry(entry, syncStatus, t) {
  const reminderRule = getReminderRule(entry);
  const parts = [
    entry.time && formatTime(entry.time),
    entry.repeats_yearly && t("day.everyYear"),
    reminderRule && t("day.reminder", { time: formatTime(reminderRule.time) }),
    syncStatus && t(`sync.${syncStatus}`),
  ];
  return parts.filter(Boolean).join(" · ") || t("day.allDay");
}

export default function EntryCard({ entry, onPress }) {
  const { t } = useTranslation("calendar");
  const { colors } = useTheme();
  const syncStatus = getSyncStatus(entry, useIsOnline());
  const indicator = SYNC_INDICATORS[syncStatus] ?? (entry.repeats_yearly && { icon: Repeat, color: "textMuted" });
  const tag = TAGS[entry.tag];

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.text}>
        <Row
          icon={tag.icon}
          iconColor={tag.getColor(colors)}
          title={entry.title}
          titleVariant="name"
          subtitle={describeEntry(entry, syncStatus, t)}
          trailing={indicator ? <Icon {...indicator} size={17} /> : null}
          style={styles.row}
        />
        {entry.is_conflict_copy ? (
          <AppText variant="caption" color="premium">
            {t("day.conflictCopy")}
          </AppText>
        ) : null}
        {entry.note ? (
          <AppText variant="callout" numberOfLines={NOTE_LINE_COUNT}>
            {entry.note}
          </AppText>
        ) : null}
      </Touchable>
      {entry.photo_path || entry.photo_url ? (
        <View style={styles.photo}>
          <EntryPhoto path={entry.photo_path} url={entry.photo_url} />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  text: { gap: 10, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  photo: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  row: { minHeight: 0, paddingVertical: 0 },
});
