import { StyleSheet, View } from "react-native";

import { ThemeProvider } from "../../context/ThemeContext";
import { getBackground } from "../../theme/backgrounds";
import { ON_DARK_ARTWORK, SPACING } from "../../theme/tokens";
import { isShortStory } from "../../theme/typography";
import { truncateGraphemes } from "../../utils/graphemes";
import AppText from "../ui/AppText";
import BackgroundPanel from "../ui/BackgroundPanel";
import CategoryBadge from "../ui/CategoryBadge";
import Wordmark from "../ui/Wordmark";

const MAX_BODY_LENGTH = 300;
// Bounds the image's height for a body of many short lines.
const MAX_LINE_COUNT = 30;
const DEFAULT_BACKGROUND_ID = "dusk";

/** The image that leaves the app. It has no display name, avatar or photo, and a `handle` only when given one. */
export default function ShareCard({ post, handle, ref }) {
  const backgroundId = getBackground(post.background_id).gradient ? post.background_id : DEFAULT_BACKGROUND_ID;
  const { textColor } = getBackground(backgroundId);
  const excerpt = truncateGraphemes(post.body, MAX_BODY_LENGTH);
  const isShort = isShortStory(excerpt);

  return (
    <ThemeProvider preference={textColor === ON_DARK_ARTWORK ? "dark" : "light"}>
      <BackgroundPanel ref={ref} collapsable={false} backgroundId={backgroundId} style={styles.card}>
        <CategoryBadge category={post.category} />
        <AppText
          variant={isShort ? "story" : "callout"}
          color={textColor}
          align={isShort ? "center" : "left"}
          numberOfLines={MAX_LINE_COUNT}
          allowFontScaling={false}
          style={styles.body}
        >
          {excerpt === post.body ? excerpt : `${excerpt}…`}
        </AppText>
        <View style={styles.footer}>
          {handle ? (
            <AppText variant="footnoteStrong" color={textColor} allowFontScaling={false}>
              @{handle}
            </AppText>
          ) : null}
          <Wordmark size={20} color={textColor} />
        </View>
      </BackgroundPanel>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 340,
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.lg,
    padding: 22,
    borderRadius: 0,
  },
  body: { alignSelf: "stretch" },
  footer: { alignItems: "center" },
});
