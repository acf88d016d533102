import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCommentForm from "../../hooks/useCommentForm";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useThemedStyles from "../../hooks/useThemedStyles";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { countCharacters } from "../../utils/graphemes";
import { TEXT_LIMITS } from "../../utils/schemas";
import PiiWarning from "../privacy/PiiWarning";
import AppText from "../ui/AppText";
import CharacterCounter from "../ui/CharacterCounter";
import FieldError from "../ui/FieldError";
import IconButton from "../ui/IconButton";
import IconLabel from "../ui/IconLabel";
import Input from "../ui/Input";

/** The comment box. Enter only adds a line, so confirming a Japanese conversion cannot send the comment. */
export default function CommentComposer({ post, inputRef, onSent }) {
  const { t } = useTranslation("post");
  const styles = useThemedStyles(createStyles);
  const { text, setText, errorMessage, isSending, submit } = useCommentForm(post.id, onSent);
  const characterCount = countCharacters(text);
  const hasText = characterCount > 0;
  useDiscardGuard(hasText);

  // Comments can close while the member is writing. The box then stays, with its text and the server's refusal.
  if (!post.allow_comments && !hasText) {
    return <IconLabel icon={MessageCircleOff} label={t("errors:comments_closed")} style={styles.closed} />;
  }

  return (
    <>
      <PiiWarning text={text} onChangeText={setText} />
      <FieldError message={hasText ? errorMessage : null} style={styles.note} />
      {hasText ? (
        <View style={[styles.note, styles.status]}>
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {post.is_anonymous && !post.is_own ? t("comments.nameShown") : ""}
          </AppText>
          <CharacterCounter count={characterCount} limit={TEXT_LIMITS.comment} />
        </View>
      ) : null}
      <View style={styles.row}>
        <View style={styles.field}>
          <Input
            ref={inputRef}
            multiline
            aria-label={t("comments.inputLabel")}
            placeholder={t(post.is_anonymous && post.is_own ? "comments.authorPlaceholder" : "comments.placeholder")}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t("comments.send")}
          variant="accent"
          size={MIN_TOUCH_SIZE}
          iconSize={20}
          disabled={!hasText}
          loading={isSending}
          onPress={submit}
        />
      </View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    closed: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
    note: { paddingHorizontal: SPACING.xs },
    status: { flexDirection: "row", gap: SPACING.sm },
    hint: { flex: 1 },
    row: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
    field: {
      flex: 1,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: MIN_TOUCH_SIZE / 2,
    },
    input: {
      maxHeight: 130,
      paddingHorizontal: 16,
      paddingTop: 10,
      paddingBottom: 10,
      lineHeight: 22,
    },
  });
