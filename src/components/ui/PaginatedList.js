import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getListItems } from "../../api/cursorList";
import { useTheme } from "../../context/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import ListFooter from "./ListFooter";
import ListPlaceholder from "./ListPlaceholder";
import StaleContentBanner from "./StaleContentBanner";

// FlashList would otherwise keep the first row in place, and so hide a row inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A cursor-paginated list with its skeleton, empty, error, offline, refresh and next-page states.
 * @param {object} props Other props go to FlashList.
 * @param {object} props.query The result of an RTK Query infinite query hook whose pages are `{ items }`.
 * @param {import("react").ReactNode} props.skeleton One placeholder row.
 * @param {import("react").ReactNode} [props.toolbar] Pinned above the rows, whereas `header` scrolls with them.
 * @param {boolean} [props.isBannerInline] Puts the offline banner below `header`, instead of above the list.
 * @param {string} [props.listKey] Names the list that `query` holds. A change starts again at the top.
 * @param {(items: object[]) => object[]} [props.transformItems] Derives the rows, for example to add section headers.
 * @param {() => unknown} [props.onRefresh] Refreshes the header's data together with the list.
 */
export default function PaginatedList({
  query,
  skeleton,
  empty,
  header,
  toolbar,
  listKey,
  isBannerInline = false,
  gap = SPACING.md,
  transformItems,
  offlineMessage,
  onRefresh,
  contentContainerStyle,
  ...listProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = getListItems(query.currentData);
  const rows = transformItems ? transformItems(items) : items;
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([query.refetch({ refetchCachedPages: false }), onRefresh?.()]);
    setIsRefreshing(false);
  }

  const banner = query.currentData ? (
    <StaleContentBanner
      query={query}
      offlineMessage={offlineMessage}
      onRetry={refreshList}
      style={isBannerInline && styles.inlineBanner}
    />
  ) : null;

  return (
    <View style={styles.container}>
      {isBannerInline ? null : banner}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <FlashList
        key={listKey}
        data={rows}
        keyExtractor={getItemId}
        ListHeaderComponent={
          header ? (
            <View>
              {header}
              {isBannerInline ? banner : null}
            </View>
          ) : null
        }
        ListEmptyComponent={<ListPlaceholder query={query} skeleton={skeleton} empty={empty} />}
        ListFooterComponent={<ListFooter query={query} />}
        ItemSeparatorComponent={() => <View style={{ height: gap }} />}
        // FlashList reports the end once, so it gets no handler while a request would be ignored.
        onEndReached={canLoadNextPage ? () => query.fetchNextPage() : undefined}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingTop: toolbar ? SPACING.xs : SPACING.md,
          paddingBottom: insets.bottom + SPACING.md,
          ...contentContainerStyle,
        }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inlineBanner: { marginBottom: SPACING.md, borderRadius: RADIUS.control },
  toolbar: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
