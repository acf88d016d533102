import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColor } from "../../context/ThemeContext";
import { SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import TextButton from "./TextButton";

/** The state of an infinite query's next page. */
export default function ListFooter({ query }) {
  const { t } = useTranslation();
  const spinnerColor = useColor("accent");

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isError && !query.isFetching ? (
        <>
          <AppText variant="footnote" color="textMuted">
            {t("states.nextPageFailed")}
          </AppText>
          <TextButton label={t("retryNextPage")} onPress={() => query.fetchNextPage()} />
        </>
      ) : (
        <ActivityIndicator aria-label={t("loading")} color={spinnerColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 64,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
