import { StyleSheet } from "react-native";

import { getBackground } from "../../theme/backgrounds";
import { SPACING } from "../../theme/tokens";
import { isShortStory } from "../../theme/typography";
import { createExcerpt } from "../../utils/searchText";
import AppText from "../ui/AppText";
import BackgroundPanel from "../ui/BackgroundPanel";
import Highlight from "../ui/Highlight";

const PREVIEW_LINE_COUNT = 6;

/** The post's text on its background: six lines of it unless `isExpanded`. `query` marks search matches. */
export default function PostBody({ post, query, isExpanded = false }) {
  const { gradient, textColor } = getBackground(post.background_id);
  const isCentered = gradient !== null && isShortStory(post.body);

  const text = (
    <AppText
      variant={isCentered ? "story" : "body"}
      color={textColor}
      align={isCentered ? "center" : undefined}
      numberOfLines={isExpanded ? undefined : PREVIEW_LINE_COUNT}
      selectable={isExpanded}
    >
      <Highlight
        text={query ? createExcerpt(post.body, query) : post.body}
        query={query}
        color={gradient ? textColor : "accent"}
      />
    </AppText>
  );

  return gradient ? (
    <BackgroundPanel backgroundId={post.background_id} style={styles.panel}>
      {text}
    </BackgroundPanel>
  ) : (
    text
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 164, justifyContent: "center", paddingHorizontal: SPACING.lg, paddingVertical: 24 },
});
