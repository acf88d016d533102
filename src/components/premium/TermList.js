import Store from "lucide-react-native/icons/store";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TERMS } from "../../services/billing/products";
import RowSkeleton from "../skeletons/RowSkeleton";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import TermOption from "./TermOption";

/** `products` is null while loading, and empty when the store is unavailable. */
export default function TermList({ products, selectedId, disabled, onSelect, onRetry }) {
  const { t } = useTranslation("premium");

  if (!products) {
    return (
      <View accessible role="progressbar" aria-label={t("common:loading")} style={styles.list}>
        {TERMS.map(({ id }) => (
          <Card key={id} style={styles.skeleton}>
            <RowSkeleton avatarSize={22} />
          </Card>
        ))}
      </View>
    );
  }
  if (products.length === 0) {
    return (
      <EmptyState
        compact
        icon={Store}
        title={t("unavailable.title")}
        message={t("unavailable.message")}
        action={{ label: t("common:retry"), onPress: onRetry }}
      />
    );
  }

  const bestSavingPercent = Math.max(...products.map((product) => product.savingPercent));
  return (
    <View role="radiogroup" style={styles.list}>
      {products.map((product) => (
        <TermOption
          key={product.id}
          product={product}
          isSelected={product.id === selectedId}
          isBestValue={bestSavingPercent > 0 && product.savingPercent === bestSavingPercent}
          disabled={disabled}
          onSelect={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  skeleton: { minHeight: 62, justifyContent: "center" },
});
