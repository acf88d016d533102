import { useTranslation } from "react-i18next";

import { useGetPostQuery } from "../../api/posts";
import PostSkeleton from "../skeletons/PostSkeleton";
import ErrorState from "../ui/ErrorState";
import Screen from "../ui/Screen";
import StackHeader from "../ui/StackHeader";
import PublishedPostComposer from "./PublishedPostComposer";

export default function PublishedPostLoader({ postId }) {
  const { t } = useTranslation("compose");
  const { data: post, error, isFetching, refetch } = useGetPostQuery({ id: postId });

  if (post) return <PublishedPostComposer post={post} />;
  return (
    <Screen scroll header={<StackHeader leading="close" title={t("editTitle")} />}>
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <PostSkeleton />}
    </Screen>
  );
}
