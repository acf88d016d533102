import Languages from "lucide-react-native/icons/languages";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { preferencesChanged, selectLanguagePreference, selectThemePreference } from "../../store/preferencesSlice";
import RowGroup from "../ui/RowGroup";
import ChoiceRow from "./ChoiceRow";

// Each language is named in itself, so that a member can find theirs from any other.
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "ja", label: "日本語" },
];

export default function DisplaySettings() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const systemOption = { value: "system", label: t("display.system") };

  return (
    <RowGroup title={t("display.title")}>
      <ChoiceRow
        icon={SunMoon}
        title={t("display.theme")}
        options={[
          { ...systemOption, icon: Smartphone },
          { value: "light", label: t("display.light"), icon: Sun },
          { value: "dark", label: t("display.dark"), icon: Moon },
        ]}
        value={useSelector(selectThemePreference)}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
      <ChoiceRow
        icon={Languages}
        title={t("display.language")}
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={useSelector(selectLanguagePreference)}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
    </RowGroup>
  );
}
