import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import PostSkeleton from "../skeletons/PostSkeleton";
import EmptyState from "../ui/EmptyState";
import PaginatedList from "../ui/PaginatedList";
import ReportCard from "./ReportCard";

const getTargetKey = (target) => `${target.target_type}:${target.target_id}`;

export default function ReportQueue({ query }) {
  const { t } = useTranslation("moderation");

  return (
    <PaginatedList
      query={query}
      keyExtractor={getTargetKey}
      renderItem={({ item }) => <ReportCard key={getTargetKey(item)} target={item} />}
      skeleton={<PostSkeleton />}
      empty={<EmptyState icon={ShieldCheck} title={t("queue.emptyTitle")} message={t("queue.emptyMessage")} />}
    />
  );
}
