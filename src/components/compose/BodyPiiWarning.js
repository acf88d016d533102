import { useController } from "react-hook-form";

import PiiWarning from "../privacy/PiiWarning";

/** It belongs in the pinned footer: below the text, a long story or the keyboard would hide it. */
export default function BodyPiiWarning({ control }) {
  const { field } = useController({ control, name: "body" });
  return <PiiWarning text={field.value} onChangeText={field.onChange} />;
}
