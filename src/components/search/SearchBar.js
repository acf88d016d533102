import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import HeaderBar from "../ui/HeaderBar";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Input from "../ui/Input";

export default function SearchBar({ value, onChangeText, ...inputProps }) {
  const { t } = useTranslation("search");
  const styles = useThemedStyles(createStyles);

  return (
    <HeaderBar>
      <View style={styles.field}>
        <Icon icon={Search} size={18} color="textMuted" />
        <Input
          role="searchbox"
          aria-label={t("inputLabel")}
          placeholder={t("placeholder")}
          enterKeyHint="search"
          autoCapitalize="none"
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
          {...inputProps}
        />
        {value ? (
          <IconButton icon={CircleX} label={t("clearInput")} variant="plain" onPress={() => onChangeText("")} />
        ) : null}
      </View>
    </HeaderBar>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      marginVertical: 10,
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.xs,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.pill,
    },
    input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  });
