import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";

import { findPii, removePii } from "../../utils/pii";
import Notice from "../ui/Notice";

const MAX_QUOTE_LENGTH = 32;

/** Points out the first contact detail in `text` and offers to remove it. It renders nothing without one. */
export default function PiiWarning({ text, onChangeText }) {
  const { t } = useTranslation("compose");
  const [match] = findPii(text);
  if (!match) return null;

  const value = text.slice(match.start, match.end);
  const quote = value.length > MAX_QUOTE_LENGTH ? `${value.slice(0, MAX_QUOTE_LENGTH)}…` : value;

  return (
    <Notice
      icon={ShieldAlert}
      message={t(`pii.${match.type}`, { value: quote })}
      action={{ label: t("common:remove"), onPress: () => onChangeText(removePii(text, match)) }}
    />
  );
}
