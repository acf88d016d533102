import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Pencil from "lucide-react-native/icons/pencil";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../theme/tokens";
import IconLabel from "../ui/IconLabel";
import Touchable from "../ui/Touchable";

/** The lines under a post's content: its event, whether it was edited, and what only its author is told. */
export default function PostLabels({ post }) {
  const { t } = useTranslation("post");
  const navigation = useNavigation();
  return (
    <>
      {post.event_id ? (
        <Touchable
          role="link"
          hitSlop={SPACING.md}
          onPress={() => navigation.navigate("Event", { eventId: post.event_id })}
          style={styles.eventLink}
        >
          <IconLabel icon={PartyPopper} label={post.event_title} variant="footnoteStrong" color="accent" />
        </Touchable>
      ) : null}
      {post.edited_at ? <IconLabel icon={Pencil} label={t("card.edited")} variant="caption" /> : null}
      {post.is_own && post.is_anonymous ? (
        <IconLabel icon={VenetianMask} label={t("card.ownAnonymous")} variant="caption" color="success" />
      ) : null}
      {post.state === "hidden" ? (
        <IconLabel icon={EyeOff} label={t("card.hidden")} variant="caption" color="premium" />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  eventLink: { alignSelf: "flex-start", maxWidth: "100%" },
});
