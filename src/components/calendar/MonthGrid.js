import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import useCalendarFormat from "../../hooks/useCalendarFormat";
import { selectMonthIndex } from "../../store/calendar/calendarSlice";
import { SPACING } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import { groupEntriesByDate } from "../../utils/calendar/monthIndex";
import { listWeeks } from "../../utils/calendar/wallClock";
import AppText from "../ui/AppText";
import DayCell from "./DayCell";

export default function MonthGrid({ month, today, selectedDate, onSelect }) {
  const formatDate = useCalendarFormat();
  const entriesByDate = groupEntriesByDate(useSelector(selectMonthIndex), month);
  const weeks = listWeeks(month);
  // Only the first and last weeks can have empty cells.
  const fullWeek = weeks[1];

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {fullWeek.map((date) => (
          <AppText
            key={date}
            variant="label"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, "weekday")}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) =>
            date ? (
              <DayCell
                key={weekday}
                date={date}
                entries={entriesByDate[date]}
                isToday={date === today}
                isSelected={date === selectedDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={weekday} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xs },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  emptyCell: { flex: 1 },
});
