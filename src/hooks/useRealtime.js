import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { receiveNotification, refreshNotifications } from "../api/notifications";
import { updateCachedPost } from "../api/postCache";
import { openSocket } from "../api/socket";
import { listWatchedPostIds, onWatchedPostsChange } from "../api/watchedPosts";
import { useServices } from "../context/ServicesContext";
import { selectIsOnlineInForeground } from "../store/deviceSlice";
import { selectToken } from "../store/sessionSlice";

// Scrolling mounts many cards in a burst, which becomes one message.
const SUBSCRIPTION_DELAY_MS = 200;

function applyMessage({ type, data }) {
  return (dispatch) => {
    if (type === "notification:new") dispatch(receiveNotification(data));
    if (type === "post:counts") {
      dispatch(
        updateCachedPost(data.postId, (post) => {
          post.like_count = data.like_count;
          post.comment_count = data.comment_count;
        }),
      );
    }
  };
}

/** Holds the socket open while the app is online and in the foreground. */
export default function useRealtime() {
  const dispatch = useDispatch();
  const { apiUrl, WebSocket } = useServices();
  const token = useSelector(selectToken);
  const isActive = useSelector(selectIsOnlineInForeground);

  useEffect(() => {
    if (!isActive) return undefined;

    let subscriptionTimer = null;
    const socket = openSocket({
      WebSocket,
      apiUrl,
      token,
      onOpen() {
        sendSubscription();
        dispatch(refreshNotifications());
      },
      onMessage: (message) => dispatch(applyMessage(message)),
      // A request also reveals why the socket dropped: a revoked session, or a server that is down.
      onDrop: () => dispatch(refreshNotifications()),
    });

    function sendSubscription() {
      clearTimeout(subscriptionTimer);
      subscriptionTimer = null;
      socket.send("posts:subscribe", { post_ids: listWatchedPostIds() });
    }

    const stopWatching = onWatchedPostsChange(() => {
      if (subscriptionTimer === null) subscriptionTimer = setTimeout(sendSubscription, SUBSCRIPTION_DELAY_MS);
    });

    return () => {
      stopWatching();
      clearTimeout(subscriptionTimer);
      socket.close();
    };
  }, [isActive, WebSocket, apiUrl, token, dispatch]);
}
