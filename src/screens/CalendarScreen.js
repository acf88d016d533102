import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import Anniversaries from "../components/calendar/Anniversaries";
import { CARD_HEIGHT } from "../components/calendar/CountdownCard";
import DayEntries from "../components/calendar/DayEntries";
import MonthCard from "../components/calendar/MonthCard";
import SyncBanner from "../components/calendar/SyncBanner";
import Badge from "../components/ui/Badge";
import IconButton from "../components/ui/IconButton";
import Notice from "../components/ui/Notice";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import useThemedStyles from "../hooks/useThemedStyles";
import useToday from "../hooks/useToday";
import { selectRefusedEntries } from "../store/calendar/calendarSlice";
import { syncCalendar } from "../store/calendar/calendarThunks";
import { SPACING, withAlpha } from "../theme/tokens";

const ADD_BUTTON_SIZE = 56;
// On a shorter screen, the countdown and the grid leave no room for the day's entries.
const MIN_HEIGHT_FOR_ENTRIES = 700;

/** `route.params.date` is the selected day, so that the editor and a reminder can select one too. */
export default function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation("calendar");
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const refusedEntries = useSelector(selectRefusedEntries);
  const scrollRef = useRef(null);
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_ENTRIES;
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const addButtonBottom = insets.bottom + SPACING.lg;

  useEffect(() => {
    dispatch(syncCalendar());
  }, [dispatch]);

  const selectDate = (date) => navigation.setParams({ date });
  const openEntry = (entry) => navigation.navigate("CalendarEntry", { entryId: entry.id });
  const addEntry = (tag) => navigation.navigate("CalendarEntry", { date: selectedDate, tag });

  function showDay(date) {
    selectDate(date);
    if (isShortScreen) scrollRef.current.scrollTo({ y: CARD_HEIGHT + SPACING.md });
  }

  return (
    <Screen
      header={<StackHeader title={t("title")} trailing={<Badge icon={Lock} label={t("onlyYou")} color="success" />} />}
    >
      <SyncBanner />
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingBottom: addButtonBottom + ADD_BUTTON_SIZE + SPACING.md }]}
      >
        {refusedEntries.length > 0 ? (
          <Notice
            icon={CircleAlert}
            tone="danger"
            message={t("sync.refusedCount", { count: refusedEntries.length })}
            action={{ label: t("sync.review"), onPress: () => openEntry(refusedEntries[0]) }}
          />
        ) : null}
        <Anniversaries today={today} onSelectDate={showDay} onAdd={() => addEntry("anniversary")} />
        <MonthCard today={today} selectedDate={selectedDate} onSelect={selectDate} onPressDay={showDay} />
        <DayEntries date={selectedDate} onOpen={openEntry} onAdd={() => addEntry()} />
      </ScrollView>
      <IconButton
        icon={Plus}
        label={t("addEntry")}
        variant="accent"
        size={ADD_BUTTON_SIZE}
        onPress={() => addEntry()}
        style={[styles.addButton, { bottom: addButtonBottom }]}
      />
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
    addButton: { position: "absolute", right: SPACING.lg, boxShadow: `0 6px 18px ${withAlpha(colors.accent, 0.35)}` },
  });
