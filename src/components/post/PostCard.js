import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import useLiveCounts from "../../hooks/useLiveCounts";
import { SPACING } from "../../theme/tokens";
import ReportSheet from "../moderation/ReportSheet";
import PhotoGrid from "../photo/PhotoGrid";
import ShareSheet from "../share/ShareSheet";
import Card from "../ui/Card";
import PostActions from "./PostActions";
import PostBody from "./PostBody";
import PostHeader from "./PostHeader";
import PostLabels from "./PostLabels";
import PostMenu from "./PostMenu";

/**
 * @param {object} props
 * @param {import("../../api/generated/types").Post} props.post
 * @param {string} [props.query] A search query whose matches are marked.
 * @param {boolean} [props.isExpanded] Shows the whole post, and does not open Post Detail.
 * @param {() => void} [props.onRemoved] Called after the member deleted or hid the post, or muted its author.
 */
export default function PostCard({ post, query, isExpanded = false, onOpenComments, onRemoved }) {
  const navigation = useNavigation();
  useLiveCounts(post.id);
  // An open sheet holds its own post, because the list can recycle this card for another one meanwhile.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openDetail = () => navigation.push("PostDetail", { postId: post.id });

  return (
    <Card role="article" accessible={false} onPress={isExpanded ? undefined : openDetail} style={styles.card}>
      <PostHeader post={post} showsHandle={isExpanded} onOpenMenu={() => setSheet({ type: "menu", post })} />
      <PostBody post={post} query={query} isExpanded={isExpanded} />
      {post.images.length > 0 ? <PhotoGrid images={post.images} /> : null}
      <PostLabels post={post} />
      <PostActions
        post={post}
        onOpenComments={onOpenComments ?? openDetail}
        onShare={() => setSheet({ type: "share", post })}
      />

      {sheet?.type === "menu" ? (
        <PostMenu
          post={sheet.post}
          onClose={closeSheet}
          onReport={() => setSheet({ type: "report", post: sheet.post })}
          onRemoved={onRemoved}
        />
      ) : null}
      {sheet?.type === "report" ? (
        <ReportSheet target={{ type: "post", id: sheet.post.id }} onClose={closeSheet} />
      ) : null}
      {sheet?.type === "share" ? <ShareSheet post={sheet.post} onClose={closeSheet} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
