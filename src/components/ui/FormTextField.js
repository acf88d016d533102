import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { countCharacters } from "../../utils/graphemes";
import TextField from "./TextField";

/** A `TextField` bound to the field `name` of a form whose schema reports i18n keys. `limit` adds the counter. */
export default function FormTextField({ control, name, ...textFieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      count={countCharacters(value)}
      error={error && t(error.message)}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
