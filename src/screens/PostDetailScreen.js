import BookX from "lucide-react-native/icons/book-x";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectCachedPost } from "../api/postCache";
import { useGetPostQuery } from "../api/posts";
import CommentComposer from "../components/comment/CommentComposer";
import CommentList from "../components/comment/CommentList";
import PostCard from "../components/post/PostCard";
import PostSkeleton from "../components/skeletons/PostSkeleton";
import EmptyState from "../components/ui/EmptyState";
import ErrorState from "../components/ui/ErrorState";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { SPACING } from "../theme/tokens";

export default function PostDetailScreen({ route, navigation }) {
  const { postId } = route.params;
  const { t } = useTranslation("post");
  const [sentCommentId, setSentCommentId] = useState(null);
  const inputRef = useRef(null);
  const { currentData, error, isFetching, refetch } = useGetPostQuery(
    { id: postId },
    { refetchOnMountOrArgChange: true },
  );
  const post = useSelector((state) => currentData ?? selectCachedPost(state, postId));

  const header = <StackHeader title={t("detail.title")} />;

  if (error?.code === "not_found") {
    return (
      <Screen header={header}>
        <EmptyState
          icon={BookX}
          title={t("detail.unavailableTitle")}
          message={t("detail.unavailableMessage")}
          action={{ label: t("detail.goBack"), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!post) {
    return (
      <Screen header={header}>
        {error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <View accessible role="progressbar" aria-label={t("common:loading")} style={styles.skeleton}>
            <PostSkeleton />
          </View>
        )}
      </Screen>
    );
  }

  // The member may have left while the request was in flight.
  const leaveScreen = () => navigation.isFocused() && navigation.goBack();

  return (
    <Screen header={header} footer={<CommentComposer post={post} inputRef={inputRef} onSent={setSentCommentId} />}>
      <CommentList
        sentCommentId={sentCommentId}
        post={post}
        onRefresh={refetch}
        header={
          <PostCard post={post} isExpanded onOpenComments={() => inputRef.current?.focus()} onRemoved={leaveScreen} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
