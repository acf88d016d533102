import HeartPlus from "lucide-react-native/icons/heart-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useCalendarFormat from "../../hooks/useCalendarFormat";
import { BACKGROUNDS } from "../../theme/backgrounds";
import { ON_DARK_ARTWORK, RADIUS, SPACING } from "../../theme/tokens";
import { getNextMilestone } from "../../utils/calendar/countdown";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export const CARD_HEIGHT = 72;

function CardFrame({ label, title, detail, trailing, backgroundId = "dusk", onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Gradient colors={BACKGROUNDS[backgroundId].gradient} style={styles.card}>
        <View style={styles.text}>
          <AppText variant="label" color={ON_DARK_ARTWORK} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="heading" color={ON_DARK_ARTWORK} numberOfLines={2}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color={ON_DARK_ARTWORK}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </Gradient>
    </Touchable>
  );
}

/** Takes the place of the countdown until the member has an anniversary. */
export function EmptyCountdownCard({ onPress }) {
  const { t } = useTranslation("calendar", { keyPrefix: "countdown" });

  return (
    <CardFrame
      label={t("emptyLabel")}
      title={t("add")}
      trailing={<Icon icon={HeartPlus} size={28} color={ON_DARK_ARTWORK} />}
      onPress={onPress}
    />
  );
}

/**
 * Counts down to an anniversary, and shows the days since it began.
 * @param {{countdown: import("../../utils/calendar/countdown").Countdown, showsDetail?: boolean}} props
 */
export default function CountdownCard({ countdown, showsDetail = false, backgroundId, onPress }) {
  const { t, i18n } = useTranslation("calendar", { keyPrefix: "countdown" });
  const formatDate = useCalendarFormat();
  const { entry, remainingDayCount, elapsedDayCount, yearCount } = countdown;
  const hasBegun = elapsedDayCount >= 0;
  const remaining = t("remaining", { count: remainingDayCount });

  function describeDates() {
    const date = formatDate(entry.date, "fullDay");
    if (!hasBegun) return date;
    const milestone = getNextMilestone(countdown);
    const value = milestone.dayCount.toLocaleString(i18n.language);
    return `${t("since", { date })}\n${t("milestone", { value, date: formatDate(milestone.date, "fullDay") })}`;
  }

  return (
    <CardFrame
      label={yearCount > 0 ? `${remaining} · ${t("years", { count: yearCount })}` : remaining}
      title={entry.title}
      detail={showsDetail ? describeDates() : null}
      backgroundId={backgroundId}
      onPress={onPress}
      trailing={
        <View style={styles.count}>
          <AppText variant="display" color={ON_DARK_ARTWORK} style={styles.number}>
            {Math.abs(elapsedDayCount).toLocaleString(i18n.language)}
          </AppText>
          <AppText variant="caption" color={ON_DARK_ARTWORK}>
            {hasBegun ? t("elapsedUnit", { count: elapsedDayCount }) : t("remainingUnit")}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  label: { paddingTop: 2, letterSpacing: 0.6, textTransform: "uppercase" },
  count: { alignItems: "center" },
  number: { marginBottom: -6 },
});
