import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";

import { selectIsOnlineInForeground } from "../store/deviceSlice";

/** Calls `callback` whenever the app becomes both online and in the foreground, which includes mounting. */
export default function useOnResume(callback) {
  const isActive = useSelector(selectIsOnlineInForeground);
  const onResume = useEffectEvent(callback);

  useEffect(() => {
    if (isActive) onResume();
  }, [isActive]);
}
