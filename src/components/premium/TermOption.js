import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import RadioIndicator from "../ui/RadioIndicator";

/** @param {{ product: import("../../services/billing/products").Product }} props */
export default function TermOption({ product, isSelected, isBestValue, disabled, onSelect }) {
  const { t, i18n } = useTranslation("premium");
  const styles = useThemedStyles(createStyles);
  const priceFormat = new Intl.NumberFormat(i18n.language, { style: "currency", currency: product.currencyCode });

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <RadioIndicator selected={isSelected} color="premium" />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <AppText variant="name">{t(`terms.${product.id}`)}</AppText>
          {isBestValue ? (
            <Badge compact color="premium" label={t("saving", { percent: product.savingPercent })} />
          ) : null}
        </View>
        <AppText variant="caption" color="textMuted">
          {product.monthCount === 1
            ? t("billedMonthly")
            : t("monthlyPrice", { price: priceFormat.format(product.monthlyPrice) })}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{product.displayPrice}</AppText>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: { minHeight: 62, flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 10 },
    // The padding gives up what the border gains, so that the content stays in place.
    selectedOption: {
      borderColor: colors.premium,
      borderWidth: 2,
      paddingHorizontal: SPACING.gutter - 1,
      paddingVertical: 9,
    },
    labels: { flex: 1 },
    titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  });
