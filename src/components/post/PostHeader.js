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
  const handle = showsHandle && post.author?.handle;
  const time = formatRelativeTime(post.created_at);

  return (
    <View style={styles.header}>
      <AuthorLink
        author={post.author}
        detail={handle ? `@${handle}, ${time}` : time}
        hitSlop={getHitSlop(AVATAR_SIZE)}
        style={styles.author}
      >
        <Avatar user={post.author} size={AVATAR_SIZE} />
        <View style={styles.labels}>
          <AppText variant="name" numberOfLines={1}>
            {post.author?.display_name ?? t("common:anonymous")}
          </AppText>
          <View style={styles.details}>
            {handle ? (
              <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.labels}>
                @{handle}
              </AppText>
            ) : null}
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.time}>
              {handle ? `· ${time}` : time}
            </AppText>
          </View>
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
  details: { flexDirection: "row", gap: SPACING.xs },
  time: { flexShrink: 0, maxWidth: "100%" },
  category: { marginLeft: "auto" },
  menu: { marginRight: -6 },
});
