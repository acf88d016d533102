import { skipToken } from "@reduxjs/toolkit/query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useGetHandleAvailabilityQuery } from "../../api/account";
import { useTheme } from "../../context/ThemeContext";
import useDebouncedValue from "../../hooks/useDebouncedValue";
import { handleSchema } from "../../utils/schemas";
import Icon from "../ui/Icon";
import TextField from "../ui/TextField";

const CHECK_DELAY_MS = 300;

/** @returns {"unknown" | "checking" | "available" | "taken"} */
function useHandleAvailability(text) {
  const handle = handleSchema.safeParse(text).data;
  const isSettled = useDebouncedValue(handle, CHECK_DELAY_MS) === handle;
  const query = useGetHandleAvailabilityQuery(handle && isSettled ? { handle } : skipToken);

  if (!handle) return "unknown";
  if (!isSettled || query.isFetching) return "checking";
  // A failed check blocks nothing, because creating the profile checks again.
  if (!query.currentData) return "unknown";
  return query.currentData.is_available ? "available" : "taken";
}

export default function HandleField({ control, onSubmitEditing }) {
  const { t } = useTranslation("onboarding");
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "handle" });
  const availability = useHandleAvailability(value);
  const errorKey = fieldState.error?.message ?? (availability === "taken" ? "errors:handle_taken" : null);
  const isAvailable = availability === "available" && !errorKey;

  return (
    <TextField
      label={t("profile.handle")}
      prefix="@"
      ref={ref}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmitEditing}
      error={errorKey && t(errorKey)}
      hint={t(isAvailable ? "profile.handleAvailable" : "profile.handleHint")}
      trailing={
        <>
          {availability === "checking" ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : null}
          {isAvailable ? <Icon icon={CircleCheck} color="success" /> : null}
        </>
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      enterKeyHint="next"
    />
  );
}
