import { Image } from "expo-image";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { StyleSheet } from "react-native";

import useMediaUrl from "../../hooks/useMediaUrl";
import { getDefaultAvatar } from "../../theme/avatars";
import { ON_LIGHT_ARTWORK, RADIUS } from "../../theme/tokens";
import Gradient from "./Gradient";
import Icon from "./Icon";
import IconCircle from "./IconCircle";

/** `user` is null for anonymous content. `uri` previews a local photo in place of the user's own. */
export default function Avatar({ user, size = 40, uri }) {
  const resolveMediaUrl = useMediaUrl();
  if (!user) {
    return <IconCircle icon={VenetianMask} size={size} color="textMuted" />;
  }
  const { icon, gradient } = getDefaultAvatar(user.id);
  const photoUri = uri ?? (user.avatar_url && resolveMediaUrl(user.avatar_url));

  return (
    <Gradient colors={gradient} style={[styles.avatar, { width: size, height: size }]}>
      <Icon icon={icon} size={Math.round(size * 0.52)} color={ON_LIGHT_ARTWORK} />
      {photoUri ? (
        <Image source={photoUri} recyclingKey={photoUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill, overflow: "hidden" },
});
