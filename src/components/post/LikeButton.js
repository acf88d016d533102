import Heart from "lucide-react-native/icons/heart";
import HeartOff from "lucide-react-native/icons/heart-off";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";

import { isNetworkError } from "../../api/errors";
import { useToast } from "../../context/ToastContext";
import { selectPendingLike, toggleLike } from "../../store/pendingLikesSlice";
import { playLightHaptic } from "../../utils/haptics";
import Icon from "../ui/Icon";
import CountButton from "./CountButton";

const SPRING = { damping: 9, stiffness: 320, mass: 0.6 };

export default function LikeButton({ post }) {
  const { t } = useTranslation("post");
  const dispatch = useDispatch();
  const showToast = useToast();
  const pendingLike = useSelector((state) => selectPendingLike(state, post.id));
  const { is_liked: isLiked, like_count: likeCount } = pendingLike ?? post;
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const action = isLiked ? "unlike" : "like";
  const color = isLiked ? "accent" : "textMuted";

  async function handlePress() {
    playLightHaptic();
    scale.set(withSequence(withTiming(isLiked ? 0.8 : 1.35, { duration: 90 }), withSpring(1, SPRING)));
    const error = await dispatch(toggleLike(post));
    if (error) {
      showToast({
        icon: HeartOff,
        message: t(isNetworkError(error) ? `card.${action}FailedOffline` : `card.${action}Failed`),
      });
    }
  }

  return (
    <CountButton label={t(`card.${action}`)} count={likeCount} color={color} onPress={handlePress}>
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} size={21} color={color} filled={isLiked} />
      </Animated.View>
    </CountButton>
  );
}
