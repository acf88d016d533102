import { useEffect, useEffectEvent, useRef } from "react";
import { useSelector } from "react-redux";

import { selectIsForeground } from "../store/deviceSlice";

/** Calls `callback` when the app returns to the foreground after at least `minBackgroundMs`. */
export default function useOnReturn(minBackgroundMs, callback) {
  const isForeground = useSelector(selectIsForeground);
  const backgroundedAtRef = useRef(Infinity);
  const onReturn = useEffectEvent(callback);

  useEffect(() => {
    if (!isForeground) {
      backgroundedAtRef.current = Date.now();
    } else if (Date.now() - backgroundedAtRef.current >= minBackgroundMs) {
      onReturn();
    }
  }, [isForeground, minBackgroundMs]);
}
