import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import PenLine from "lucide-react-native/icons/pen-line";
import Search from "lucide-react-native/icons/search";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { SPACING, withAlpha } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable, { TAB_ROLE } from "./Touchable";

const TAB_ICONS = { Home: House, Category: LayoutGrid, Search, Profile: User };

/** The bottom tab navigator's `tabBar`, with the Compose button between the two halves of its routes. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  function selectTab(route, isFocused) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  const tabs = state.routes.map((route, index) => {
    const isFocused = index === state.index;
    const color = isFocused ? "accent" : "textMuted";
    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-selected={isFocused}
        onPress={() => selectTab(route, isFocused)}
        style={styles.slot}
      >
        <Icon icon={TAB_ICONS[route.name]} size={23} color={color} />
        <AppText variant="label" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
          {t(`navigation.${route.name}`)}
        </AppText>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      {tabs.slice(0, middleIndex)}
      <View style={styles.slot}>
        <IconButton
          icon={PenLine}
          label={t("navigation.Compose")}
          variant="accent"
          size={48}
          iconSize={22}
          onPress={() => navigation.navigate("Compose")}
          style={styles.composeButton}
        />
      </View>
      {tabs.slice(middleIndex)}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      paddingTop: 6,
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
    slot: { flex: 1, height: 52, alignItems: "center", justifyContent: "center", gap: 3 },
    label: { fontSize: 11, fontWeight: "600" },
    composeButton: { boxShadow: `0 4px 14px ${withAlpha(colors.accent, 0.35)}` },
  });
