import { getListItems } from "../api/cursorList";
import { useListEventsInfiniteQuery } from "../api/events";

const ACTIVE_EVENTS = { status: "active" };

/** Returns the events that a story can join, latest start first. Empty until they load. */
export default function useActiveEvents() {
  const { data } = useListEventsInfiniteQuery(ACTIVE_EVENTS, { refetchOnMountOrArgChange: true });
  return getListItems(data);
}
