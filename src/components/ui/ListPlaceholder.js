import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import ErrorState from "./ErrorState";

/** What a list without rows shows: `empty` once a page has loaded, otherwise the failure or skeleton rows. */
export default function ListPlaceholder({ query, skeleton, empty }) {
  const { t } = useTranslation();

  if (query.currentData) {
    return empty;
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.skeletons}>
      {skeleton}
      {skeleton}
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md },
});
