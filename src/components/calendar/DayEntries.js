import CloudOff from "lucide-react-native/icons/cloud-off";
import Feather from "lucide-react-native/icons/feather";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import useCalendarFormat from "../../hooks/useCalendarFormat";
import { selectCalendar, selectIsFirstSyncRunning, selectMonthIndex } from "../../store/calendar/calendarSlice";
import { groupEntriesByDate } from "../../utils/calendar/monthIndex";
import { getMonth } from "../../utils/calendar/wallClock";
import RowSkeleton from "../skeletons/RowSkeleton";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SectionLabel from "../ui/SectionLabel";
import EntryCard from "./EntryCard";

function DayPlaceholder({ onAdd }) {
  const { t } = useTranslation("calendar");
  const isLoading = useSelector(selectIsFirstSyncRunning);
  const hasSynced = useSelector((state) => selectCalendar(state).hasSynced);
  // Until one sync succeeds, the day may have entries that this device has not received.
  const stateName = hasSynced ? "empty" : "notLoaded";

  if (isLoading) {
    return (
      <Card accessible role="progressbar" aria-label={t("common:loading")}>
        <RowSkeleton avatarSize={34} />
      </Card>
    );
  }
  return (
    <Card onPress={onAdd} style={styles.emptyCard}>
      <Row
        icon={hasSynced ? Feather : CloudOff}
        title={t(`day.${stateName}Title`)}
        titleVariant="name"
        subtitle={t(`day.${stateName}Message`)}
      />
    </Card>
  );
}

export default function DayEntries({ date, onOpen, onAdd }) {
  const formatDate = useCalendarFormat();
  const entries = groupEntriesByDate(useSelector(selectMonthIndex), getMonth(date))[date];

  return (
    <>
      <SectionLabel>{formatDate(date, "day")}</SectionLabel>
      {entries ? (
        entries.map((entry) => <EntryCard key={entry.id} entry={entry} onPress={() => onOpen(entry)} />)
      ) : (
        <DayPlaceholder onAdd={onAdd} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { paddingVertical: 2, backgroundColor: "transparent", borderStyle: "dashed" },
});
