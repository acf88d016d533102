import History from "lucide-react-native/icons/history";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { searchesCleared, searchRemoved, selectRecentSearches } from "../../store/recentSearchesSlice";
import { SPACING } from "../../theme/tokens";
import EmptyState from "../ui/EmptyState";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SectionLabel from "../ui/SectionLabel";
import TextButton from "../ui/TextButton";

/** What Search shows before anything is typed. */
export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation("search");
  const dispatch = useDispatch();
  const queries = useSelector(selectRecentSearches);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {queries.length === 0 ? (
        <EmptyState icon={Search} title={t("introTitle")} message={t("introMessage")} />
      ) : (
        <>
          <View style={styles.heading}>
            <SectionLabel>{t("recent")}</SectionLabel>
            <TextButton label={t("clearRecent")} onPress={() => dispatch(searchesCleared())} />
          </View>
          <RowGroup footer={t("recentNote")}>
            {queries.map((query) => (
              <View key={query} style={styles.row}>
                <Row
                  icon={History}
                  iconColor="textMuted"
                  title={query}
                  showChevron={false}
                  onPress={() => onSelect(query)}
                  style={styles.query}
                />
                <IconButton
                  icon={X}
                  label={t("removeRecent", { query })}
                  variant="plain"
                  onPress={() => dispatch(searchRemoved(query))}
                />
              </View>
            ))}
          </RowGroup>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.gutter },
  heading: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between", paddingRight: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  query: { flex: 1 },
});
