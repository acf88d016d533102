import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import useCalendarFormat from "../../hooks/useCalendarFormat";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import { getMonth, shiftMonth } from "../../utils/calendar/wallClock";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Sheet from "../ui/Sheet";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";
import MonthGrid from "./MonthGrid";
import MonthPager from "./MonthPager";
import MonthPicker from "./MonthPicker";

const MIN_WIDTH_FOR_FULL_TITLE = 360;

/** The month of `selectedDate`, with the controls that move the selection. A tap on a day calls `onPressDay`. */
export default function MonthCard({ today, selectedDate, onSelect, onPressDay }) {
  const { t } = useTranslation("calendar", { keyPrefix: "grid" });
  const formatDate = useCalendarFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const month = getMonth(selectedDate);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_TITLE;
  const title = formatDate(selectedDate, isNarrow ? "compactMonth" : "month");

  function selectMonth(nextMonth) {
    setIsPickerVisible(false);
    onSelect(nextMonth === getMonth(today) ? today : `${nextMonth}-01`);
  }

  function shiftSelection(monthCount) {
    selectMonth(shiftMonth(month, monthCount));
  }

  function pressDay(date) {
    // A press that ends on a page which has slid away would turn the page back.
    if (getMonth(date) === month) onPressDay(date);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${t("chooseMonth")}, ${title}`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.title}
        >
          <AppText variant="heading" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.titleText}>
            {title}
          </AppText>
          <Icon icon={ChevronDown} size={16} color="textMuted" />
        </Touchable>
        {selectedDate === today ? null : <TextButton label={t("today")} onPress={() => onSelect(today)} />}
        <View style={styles.arrows}>
          <IconButton
            icon={ChevronLeft}
            label={t("previousMonth")}
            variant="plain"
            color="text"
            onPress={() => shiftSelection(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t("nextMonth")}
            variant="plain"
            color="text"
            onPress={() => shiftSelection(1)}
          />
        </View>
      </View>
      <MonthPager
        month={month}
        onShift={shiftSelection}
        renderMonth={(pageMonth) => (
          <MonthGrid month={pageMonth} today={today} selectedDate={selectedDate} onSelect={pressDay} />
        )}
      />
      <Sheet visible={isPickerVisible} title={t("chooseMonth")} onClose={() => setIsPickerVisible(false)}>
        <MonthPicker selectedMonth={month} onSelect={selectMonth} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingLeft: 16, paddingRight: SPACING.xs },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  titleText: { flexShrink: 1 },
  arrows: { flexDirection: "row" },
});
