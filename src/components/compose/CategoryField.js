import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { selectCurrentUser } from "../../store/sessionSlice";
import { orderCategories } from "../../theme/categories";
import { SPACING } from "../../theme/tokens";
import CategoryPicker from "../ui/CategoryPicker";
import FieldError from "../ui/FieldError";

export default function CategoryField({ control }) {
  const { t } = useTranslation("compose");
  const { interests } = useSelector(selectCurrentUser);
  const { field, fieldState } = useController({ control, name: "category" });

  return (
    <>
      <CategoryPicker
        categories={orderCategories(interests)}
        selected={field.value ? [field.value] : []}
        onSelect={field.onChange}
        style={styles.picker}
      />
      <FieldError message={fieldState.error && t(fieldState.error.message)} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SPACING.gutter, marginVertical: -3 },
});
