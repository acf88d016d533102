import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useListModerationReportsInfiniteQuery } from "../api/moderation";
import EventList from "../components/event/EventList";
import HistoryList from "../components/moderation/HistoryList";
import ReportQueue from "../components/moderation/ReportQueue";
import Badge from "../components/ui/Badge";
import Button from "../components/ui/Button";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import StackHeader from "../components/ui/StackHeader";
import { SPACING } from "../theme/tokens";

const TABS = ["reports", "history", "events"];

export default function ModerationScreen({ navigation }) {
  const { t } = useTranslation("moderation");
  const [tab, setTab] = useState("reports");
  const reportsQuery = useListModerationReportsInfiniteQuery();
  const openCount = reportsQuery.data?.pages[0].open_count;
  const openBadge = openCount ? <Badge color="danger" label={t("openCount", { value: openCount })} /> : null;

  const createEventButton = (
    <Button
      size="medium"
      variant="secondary"
      icon={Plus}
      label={t("events:editor.createTitle")}
      onPress={() => navigation.navigate("EventEditor")}
      style={styles.createButton}
    />
  );

  return (
    <Screen header={<StackHeader title={t("title")} trailing={openBadge} />}>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === "reports" ? <ReportQueue query={reportsQuery} /> : null}
      {tab === "history" ? <HistoryList /> : null}
      {tab === "events" ? (
        <EventList header={createEventButton} onSelect={(event) => navigation.navigate("EventEditor", { event })} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.gutter, marginTop: SPACING.md },
  createButton: { marginBottom: SPACING.md },
});
