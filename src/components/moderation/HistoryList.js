import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";

import { useListModerationActionsInfiniteQuery } from "../../api/moderation";
import PostSkeleton from "../skeletons/PostSkeleton";
import EmptyState from "../ui/EmptyState";
import PaginatedList from "../ui/PaginatedList";
import HistoryCard from "./HistoryCard";

export default function HistoryList() {
  const { t } = useTranslation("moderation");
  const query = useListModerationActionsInfiniteQuery();

  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <HistoryCard key={item.id} record={item} />}
      skeleton={<PostSkeleton />}
      empty={<EmptyState icon={ScrollText} title={t("history.emptyTitle")} message={t("history.emptyMessage")} />}
    />
  );
}
