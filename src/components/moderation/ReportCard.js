import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useModerationAction from "../../hooks/useModerationAction";
import { SPACING } from "../../theme/tokens";
import PhotoGrid from "../photo/PhotoGrid";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Snapshot from "./Snapshot";
import TargetCard from "./TargetCard";

const BUTTON_VARIANTS = { dismiss: "secondary", hide: "primary", ban: "danger" };
const CONTENT_ACTIONS = ["dismiss", "hide", "ban"];
const USER_ACTIONS = ["dismiss", "ban"];

/** @param {{ target: import("../../api/generated/types").ReportedTarget }} props */
export default function ReportCard({ target }) {
  const { t } = useTranslation("moderation");
  const { applyAction, pendingAction } = useModerationAction(target);
  const actions = target.target_type === "user" ? USER_ACTIONS : CONTENT_ACTIONS;

  function formatReason({ reason, count }) {
    const label = t(`reasons.${reason}`);
    return count > 1 ? t("queue.reasonCount", { reason: label, value: count }) : label;
  }

  return (
    <TargetCard
      title={t("queue.heading", { target: t(`targets.${target.target_type}`), count: target.report_count })}
      badge={target.is_hidden ? <Badge icon={EyeOff} color="premium" label={t("queue.autoHidden")} /> : null}
    >
      <Snapshot target={target} date={target.first_reported_at}>
        {target.images.length > 0 ? <PhotoGrid images={target.images} /> : null}
      </Snapshot>
      <View style={styles.row}>
        {target.reasons.map((reasonCount) => (
          <Badge key={reasonCount.reason} color="danger" label={formatReason(reasonCount)} />
        ))}
      </View>
      <View style={styles.row}>
        {actions.map((action) => (
          <Button
            key={action}
            size="medium"
            variant={BUTTON_VARIANTS[action]}
            label={t(`actions.${action}`)}
            loading={pendingAction === action}
            disabled={pendingAction !== null}
            onPress={() => applyAction(action)}
            style={styles.button}
          />
        ))}
      </View>
    </TargetCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
