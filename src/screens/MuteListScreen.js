import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getListItems } from "../api/cursorList";
import { useListMutesInfiniteQuery } from "../api/users";
import UnmuteButton from "../components/profile/UnmuteButton";
import UserRow from "../components/profile/UserRow";
import RowSkeleton from "../components/skeletons/RowSkeleton";
import AppText from "../components/ui/AppText";
import Card from "../components/ui/Card";
import EmptyState from "../components/ui/EmptyState";
import PaginatedList from "../components/ui/PaginatedList";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { SPACING } from "../theme/tokens";

// The key resets the button's request state when the list recycles the row.
function renderUser({ item: user }) {
  return <UserRow user={user} trailing={<UnmuteButton key={user.id} user={user} />} />;
}

export default function MuteListScreen() {
  const { t } = useTranslation("profile");
  const query = useListMutesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const hasMutedUsers = getListItems(query.currentData).length > 0;

  return (
    <Screen header={<StackHeader title={t("mute.listTitle")} />}>
      <PaginatedList
        query={query}
        renderItem={renderUser}
        gap={SPACING.sm}
        header={
          hasMutedUsers && (
            <AppText variant="footnote" color="textMuted" style={styles.hint}>
              {t("mute.listHint")}
            </AppText>
          )
        }
        skeleton={
          <Card>
            <RowSkeleton />
          </Card>
        }
        empty={<EmptyState icon={Volume2} title={t("mute.emptyTitle")} message={t("mute.emptyMessage")} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
