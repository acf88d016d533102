import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useCalendarFormat from "../../hooks/useCalendarFormat";
import { SPACING } from "../../theme/tokens";
import { getYear, MONTHS_PER_YEAR, shiftMonth } from "../../utils/calendar/wallClock";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

export default function MonthPicker({ selectedMonth, onSelect }) {
  const { t } = useTranslation("calendar", { keyPrefix: "grid" });
  const formatDate = useCalendarFormat();
  const [year, setYear] = useState(getYear(selectedMonth));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(`${year}-01`, index));

  function shiftYear(yearCount) {
    setYear(Math.min(MAX_YEAR, Math.max(MIN_YEAR, year + yearCount)));
  }

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton icon={ChevronsLeft} label={t("previousDecade")} onPress={() => shiftYear(-10)} />
        <IconButton icon={ChevronLeft} label={t("previousYear")} onPress={() => shiftYear(-1)} />
        <AppText aria-live="polite" variant="heading" align="center" style={styles.year}>
          {formatDate(`${year}-01-01`, "year")}
        </AppText>
        <IconButton icon={ChevronRight} label={t("nextYear")} onPress={() => shiftYear(1)} />
        <IconButton icon={ChevronsRight} label={t("nextDecade")} onPress={() => shiftYear(10)} />
      </View>
      <View style={styles.months}>
        {months.map((month) => (
          <Button
            key={month}
            label={formatDate(`${month}-01`, "shortMonth")}
            aria-label={formatDate(`${month}-01`, "month")}
            variant={month === selectedMonth ? "primary" : "secondary"}
            size="medium"
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  year: { flex: 1 },
  months: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  month: { flexBasis: "30%", flexGrow: 1 },
});
