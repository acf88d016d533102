import { useSelector } from "react-redux";

import { selectIsOnline } from "../store/deviceSlice";

/** Whether the device has a connection and the server answered the last request. */
export default function useIsOnline() {
  return useSelector(selectIsOnline);
}
