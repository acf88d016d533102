import { useRef } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { useColor } from "../../context/ThemeContext";
import useThemedStyles from "../../hooks/useThemedStyles";
import { getBackground } from "../../theme/backgrounds";
import { RADIUS, SPACING, withAlpha } from "../../theme/tokens";
import { isShortStory, TEXT_STYLES } from "../../theme/typography";
import BackgroundPanel from "../ui/BackgroundPanel";
import FieldError from "../ui/FieldError";
import Input from "../ui/Input";

const PLACEHOLDER_OPACITY = 0.75;

/** The story's text, drawn on the chosen background as its card will show it. */
export default function BodyEditor({ control, disabled }) {
  const { t } = useTranslation("compose");
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef(null);
  const { field, fieldState } = useController({ control, name: "body" });
  const backgroundId = useWatch({ control, name: "backgroundId" });
  const { gradient, textColor } = getBackground(backgroundId);
  const color = useColor(textColor);
  const isCentered = Boolean(gradient) && isShortStory(field.value);

  return (
    <>
      <FieldError message={fieldState.error && t(fieldState.error.message)} />
      <BackgroundPanel
        backgroundId={backgroundId}
        style={[styles.panel, !gradient && styles.plainPanel, fieldState.invalid && styles.invalidPanel]}
      >
        {/* The input is only as high as its text, so the rest of the panel passes taps on to it. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
          style={[styles.content, isCentered && styles.centeredContent]}
        >
          <Input
            ref={inputRef}
            multiline
            scrollEnabled={false}
            readOnly={disabled}
            aria-label={t("bodyLabel")}
            placeholder={t("bodyPlaceholder")}
            placeholderTextColor={withAlpha(color, PLACEHOLDER_OPACITY)}
            cursorColor={color}
            value={field.value}
            onChangeText={field.onChange}
            style={[isCentered ? styles.centeredText : styles.text, { color }]}
          />
        </Pressable>
      </BackgroundPanel>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { borderRadius: RADIUS.card },
    plainPanel: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    invalidPanel: { borderColor: colors.danger, borderWidth: 1 },
    content: { minHeight: 220, padding: SPACING.lg },
    centeredContent: { justifyContent: "center" },
    text: { ...TEXT_STYLES.body, textAlignVertical: "top" },
    centeredText: { ...TEXT_STYLES.story, textAlign: "center" },
  });
