import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { getHitSlop } from "../../theme/tokens";
import AuthorLink from "../post/AuthorLink";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import IconButton from "../ui/IconButton";

const AVATAR_SIZE = 34;

/** @param {{ comment: import("../../api/generated/types").Comment }} props */
export default function CommentRow({ comment, onOpenMenu }) {
  const { t } = useTranslation("post");
  const { formatRelativeTime } = useFormat();

  return (
    <View role="listitem" style={styles.row}>
      <AuthorLink author={comment.author} hitSlop={getHitSlop(AVATAR_SIZE)}>
        <Avatar user={comment.author} size={AVATAR_SIZE} />
      </AuthorLink>
      <View style={styles.content}>
        <View style={styles.byline}>
          {comment.author ? (
            <AppText variant="footnoteStrong" numberOfLines={1} style={styles.name}>
              {comment.author.display_name}
            </AppText>
          ) : null}
          {comment.is_post_author ? <Badge compact label={t("comments.author")} /> : null}
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {formatRelativeTime(comment.created_at)}
          </AppText>
        </View>
        <AppText variant="callout" selectable>
          {comment.body}
        </AppText>
      </View>
      <IconButton
        icon={Ellipsis}
        label={t("comments.menu")}
        variant="plain"
        size={28}
        iconSize={18}
        onPress={() => onOpenMenu(comment)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  content: { flex: 1, gap: 1 },
  byline: { minHeight: 20, flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
