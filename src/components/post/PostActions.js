import MessageCircle from "lucide-react-native/icons/message-circle";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import CountButton from "./CountButton";
import LikeButton from "./LikeButton";

export default function PostActions({ post, onOpenComments, onShare }) {
  const { t } = useTranslation("post");
  return (
    <View style={styles.actions}>
      <LikeButton post={post} />
      <CountButton label={t("card.comments")} count={post.comment_count} onPress={onOpenComments}>
        <Icon icon={MessageCircle} size={21} color="textMuted" />
      </CountButton>
      <IconButton
        icon={Share}
        label={t("card.share")}
        variant="plain"
        size={MIN_TOUCH_SIZE}
        iconSize={20}
        onPress={onShare}
        style={styles.share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins take back the empty part of the 44-point targets.
  actions: { flexDirection: "row", alignItems: "center", marginVertical: -10 },
  share: { marginLeft: "auto", marginRight: -12 },
});
