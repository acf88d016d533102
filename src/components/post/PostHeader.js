import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { getHitSlop, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import CategoryBadge from "../ui/CategoryBadge";
import IconButton from "../ui/IconButton";
import AuthorLink from "./AuthorLink";

const AVATAR_SIZE = 40;

export default function PostHeader({ post, showsHandle, onOpenMenu }) {
  const { t } = useTranslation("post");
  const { formatRelativeTime } = useFormat();
  const details = [
    showsHandle && post.author && `@${post.author.handle}`,
    formatRelativeTime(post.created_at),
    post.edited_at && t("card.edited"),
  ];

  return (
    <View style={styles.header}>
      <AuthorLink author={post.author} hitSlop={getHitSlop(AVATAR_SIZE)} style={styles.author}>
        <Avatar user={post.author} size={AVATAR_SIZE} />
        <View style={styles.labels}>
          <AppText variant="name" numberOfLines={1}>
            {post.author?.display_name ?? t("common:anonymous")}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {details.filter(Boolean).join(" · ")}
          </AppText>
        </View>
      </AuthorLink>
      <CategoryBadge category={post.category} style={styles.category} />
      <IconButton
        icon={Ellipsis}
        label={t("card.menu")}
        variant="plain"
        size={32}
        iconSize={20}
        onPress={onOpenMenu}
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  author: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 10, marginRight: SPACING.xs },
  labels: { flexShrink: 1 },
  category: { marginLeft: "auto" },
  menu: { marginRight: -6 },
});
