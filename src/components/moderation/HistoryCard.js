import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useModerationAction from "../../hooks/useModerationAction";
import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Snapshot from "./Snapshot";
import TargetCard from "./TargetCard";

const BADGE_COLORS = { hide: "premium", dismiss: "textMuted", ban: "danger", restore: "success", unban: "success" };
const UNDO_ACTIONS = { hide: "restore", ban: "unban" };
const SNAPSHOT_LINE_COUNT = 4;

/** @param {{ record: import("../../api/generated/types").ModerationRecord }} props */
export default function HistoryCard({ record }) {
  const { t } = useTranslation("moderation");
  const { applyAction, pendingAction } = useModerationAction(record);
  const handle = record.moderator_handle;

  return (
    <TargetCard
      title={t(`targets.${record.target_type}`)}
      badge={<Badge color={BADGE_COLORS[record.action]} label={t(`history.actions.${record.action}`)} />}
    >
      <Snapshot target={record} date={record.created_at} numberOfLines={SNAPSHOT_LINE_COUNT} />
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted" style={styles.moderator}>
          {handle ? t("history.byModerator", { handle }) : t("history.byStaff")}
        </AppText>
        {record.can_undo ? (
          <Button
            size="small"
            variant="secondary"
            icon={Undo2}
            label={t("common:undo")}
            loading={pendingAction !== null}
            onPress={() => applyAction(UNDO_ACTIONS[record.action])}
          />
        ) : null}
      </View>
    </TargetCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  moderator: { flex: 1 },
});
