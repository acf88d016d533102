import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import Skeleton from "../skeletons/Skeleton";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import CoverGradient from "./CoverGradient";

const AVATAR_SIZE = 84;
const COVER_HEIGHT = 56;

/** The cover, avatar, names, bio and counts. Without `user` it draws their skeleton. */
export default function ProfileHeader({ user, action, children }) {
  const { t } = useTranslation("profile");
  const styles = useThemedStyles(createStyles);
  const { formatCount } = useFormat();

  const renderCount = (count, label) => (
    <AppText variant="footnote" color="textMuted">
      <AppText variant="footnoteStrong">{formatCount(count)}</AppText> {label}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <CoverGradient style={styles.cover} />
      <View style={styles.avatarRow}>
        <View style={styles.avatarRing}>
          {user ? <Avatar user={user} size={AVATAR_SIZE} /> : <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {user ? (
        <>
          <View>
            <AppText role="heading" variant="display" style={styles.name}>
              {user.display_name}
            </AppText>
            <AppText variant="footnote" color="textMuted">{`@${user.handle}`}</AppText>
          </View>
          {user.bio ? <AppText variant="callout">{user.bio}</AppText> : null}
          <View style={styles.counts}>
            {renderCount(user.follower_count, t("followers", { count: user.follower_count }))}
            {renderCount(user.following_count, t("following"))}
          </View>
        </>
      ) : (
        <View style={styles.skeletonLines}>
          <Skeleton width="40%" height={20} />
          <Skeleton width="25%" height={12} />
          <Skeleton width="55%" height={12} />
        </View>
      )}
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { gap: SPACING.sm, marginBottom: SPACING.md },
    // The margins cancel the list's padding.
    cover: { height: COVER_HEIGHT, marginTop: -SPACING.md, marginHorizontal: -SPACING.gutter },
    avatarRow: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between", marginTop: -48 },
    avatarRing: { padding: 4, marginLeft: -4, borderRadius: RADIUS.pill, backgroundColor: colors.background },
    action: { flexShrink: 1 },
    name: { fontSize: 24, lineHeight: 32 },
    counts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.gutter },
    skeletonLines: { gap: SPACING.md, paddingVertical: SPACING.sm },
  });
