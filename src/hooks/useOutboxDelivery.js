import { useEffect, useEffectEvent } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectIsOnlineInForeground } from "../store/deviceSlice";
import { deliverOutbox } from "../store/outboxDelivery";
import { selectHasPendingRequests, selectWithdrawnPostIds } from "../store/outboxSlice";
import usePostedToast from "./usePostedToast";

// Covers a server that answers with an error, which no reconnect follows.
const RETRY_INTERVAL_MS = 30_000;

function selectShouldDeliver(state) {
  return selectHasPendingRequests(state) && selectIsOnlineInForeground(state);
}

/** Sends the outbox whenever it has work and the app is online. Mounted once per session. */
export default function useOutboxDelivery() {
  const dispatch = useDispatch();
  const showPostedToast = usePostedToast();
  const shouldDeliver = useSelector(selectShouldDeliver);
  const hasWithdrawnPosts = useSelector((state) => selectWithdrawnPostIds(state).length > 0);

  const deliver = useEffectEvent(async () => {
    const posts = await dispatch(deliverOutbox());
    if (posts.length > 0) showPostedToast(posts.at(-1));
  });

  // `hasWithdrawnPosts` restarts the effect, so that a deletion does not wait for the interval.
  useEffect(() => {
    if (!shouldDeliver) return;
    deliver();
    const intervalId = setInterval(() => deliver(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [shouldDeliver, hasWithdrawnPosts]);
}
