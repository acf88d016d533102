import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Touchable from "../ui/Touchable";

/**
 * Opens the profile of `author`. Anonymous content, whose `author` is null, links nowhere. Screen readers read `detail`
 * after the link's label, in place of `children`.
 */
export default function AuthorLink({ author, detail, style, hitSlop, children }) {
  const { t } = useTranslation("post");
  const navigation = useNavigation();

  if (!author) return <View style={style}>{children}</View>;
  return (
    <Touchable
      role="link"
      aria-label={t("card.openProfile", { name: author.display_name })}
      aria-valuetext={detail}
      hitSlop={hitSlop}
      onPress={() => navigation.push("UserProfile", { userId: author.id })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
