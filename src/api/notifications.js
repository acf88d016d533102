import { defineCursorList, getListItems } from "./cursorList";
import { generatedApi } from "./generated/endpoints";

export const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadCount: { providesTags: ["UnreadCount"] },
      markNotificationsRead: { invalidatesTags: ["UnreadCount"] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotifications: build.infiniteQuery(
        defineCursorList(() => ({ url: "/notifications" }), { providesTags: ["Notifications"] }),
      ),
    }),
  });

export const { useGetUnreadCountQuery, useListNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;

/** Refetches the list and the unread count. */
export function refreshNotifications() {
  return notificationsApi.util.invalidateTags(["Notifications", "UnreadCount"]);
}

/** Puts `notification` at the top of the cached list. Refetching would clear the unread dots on screen. */
export function receiveNotification(notification) {
  return (dispatch) => {
    dispatch(
      updateCachedList((data) => {
        const isListed = getListItems(data).some((item) => item.id === notification.id);
        if (!isListed) data.pages[0].items.unshift(notification);
      }),
    );
    dispatch(notificationsApi.util.invalidateTags(["UnreadCount"]));
    if (notification.type === "event") dispatch(notificationsApi.util.invalidateTags(["Events"]));
  };
}

/** Clears the dot of the cached notification with `id`, or of all of them when it is omitted. */
export function clearUnreadDots(id) {
  return updateCachedList((data) => {
    for (const item of getListItems(data)) {
      if (id === undefined || item.id === id) item.read = true;
    }
  });
}

function updateCachedList(recipe) {
  return notificationsApi.util.updateQueryData("listNotifications", undefined, recipe);
}
