import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { orderComments, useListCommentsInfiniteQuery } from "../../api/comments";
import { getListItems } from "../../api/cursorList";
import useFormat from "../../hooks/useFormat";
import { SPACING } from "../../theme/tokens";
import ReportSheet from "../moderation/ReportSheet";
import RowSkeleton from "../skeletons/RowSkeleton";
import EmptyState from "../ui/EmptyState";
import PaginatedList from "../ui/PaginatedList";
import SectionLabel from "../ui/SectionLabel";
import CommentMenu from "./CommentMenu";
import CommentRow from "./CommentRow";

// Reloading takes one request a page, so a longer thread is reloaded only on request.
const MAX_LIVE_PAGE_COUNT = 3;

/** Returns the comments of `post`, and reloads them when its count changes. */
function useComments(post) {
  const query = useListCommentsInfiniteQuery({ id: post.id }, { refetchOnMountOrArgChange: true });
  const commentCountRef = useRef(post.comment_count);

  const reloadComments = useEffectEvent(() => {
    // Reloading would drop a sent comment that belongs to a page which is not loaded yet.
    if (!query.hasNextPage && query.currentData?.pages.length <= MAX_LIVE_PAGE_COUNT) query.refetch();
  });
  useEffect(() => {
    if (commentCountRef.current !== post.comment_count) reloadComments();
    commentCountRef.current = post.comment_count;
  }, [post.comment_count]);

  return query;
}

/** The comments of `post`, oldest first, below `header`. It scrolls to the member's sent comment once that is listed. */
export default function CommentList({ post, header, onRefresh, sentCommentId }) {
  const { t } = useTranslation("post");
  const { formatCount } = useFormat();
  const query = useComments(post);
  const comments = getListItems(query.currentData);
  // The count includes comments by muted members.
  const isEmpty = query.isSuccess && comments.length === 0;
  const isSentCommentListed = comments.some((comment) => comment.id === sentCommentId);
  const listRef = useRef(null);
  const [menuComment, setMenuComment] = useState(null);
  const [reportTarget, setReportTarget] = useState(null);

  useEffect(() => {
    if (isSentCommentListed) listRef.current.scrollToEnd();
  }, [isSentCommentListed, sentCommentId]);

  return (
    <>
      <PaginatedList
        ref={listRef}
        query={query}
        transformItems={orderComments}
        renderItem={({ item }) => <CommentRow comment={item} onOpenMenu={setMenuComment} />}
        gap={16}
        onRefresh={onRefresh}
        skeleton={<RowSkeleton avatarSize={34} />}
        header={
          <View style={styles.header}>
            {header}
            {post.comment_count > 0 && !isEmpty ? (
              <SectionLabel>
                {t("comments.heading", { count: post.comment_count, value: formatCount(post.comment_count) })}
              </SectionLabel>
            ) : null}
          </View>
        }
        empty={
          post.allow_comments ? (
            <EmptyState
              compact
              icon={MessageCircleHeart}
              title={t("comments.emptyTitle")}
              message={t("comments.emptyMessage")}
            />
          ) : null
        }
      />
      {menuComment ? (
        <CommentMenu
          comment={menuComment}
          isOwnPost={post.is_own}
          onClose={() => setMenuComment(null)}
          onReport={() => setReportTarget({ type: "comment", id: menuComment.id })}
        />
      ) : null}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
