import { useGetUnreadCountQuery } from "../api/notifications";

export default function useUnreadCount() {
  return useGetUnreadCountQuery().data?.unread_count ?? 0;
}
