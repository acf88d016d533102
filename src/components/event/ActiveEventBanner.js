import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useActiveEvents from "../../hooks/useActiveEvents";
import useEventLabels from "../../hooks/useEventLabels";
import useMediaUrl from "../../hooks/useMediaUrl";
import { ON_DARK_ARTWORK, RADIUS, SPACING } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import EventArtwork from "./EventArtwork";
import EventHeadline from "./EventHeadline";

/** Links to the newest active event, with its own bottom margin. Renders nothing when there is none. */
export default function ActiveEventBanner() {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const resolveMediaUrl = useMediaUrl();
  const { formatStatus } = useEventLabels();
  const [event] = useActiveEvents();

  if (!event) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate("Event", { eventId: event.id })} style={styles.container}>
      <EventArtwork bannerUri={resolveMediaUrl(event.banner_url)} style={styles.artwork}>
        <EventHeadline
          label={t("bannerLabel", { status: formatStatus(event) })}
          title={event.title}
          numberOfLines={1}
        />
        <Icon icon={ChevronRight} color={ON_DARK_ARTWORK} />
      </EventArtwork>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  artwork: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
});
