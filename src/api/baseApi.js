import { createApi } from "@reduxjs/toolkit/query/react";

import { baseQuery } from "./baseQuery";

/** The generated endpoints and each area's cursor lists are injected into this API. */
export const baseApi = createApi({
  baseQuery,
  refetchOnReconnect: true,
  tagTypes: [
    "Comments",
    "Events",
    "FollowingFeed",
    "Me",
    "Moderation",
    "Mutes",
    "Notifications",
    "Passkeys",
    "Post",
    "PostAuthor",
    "PostList",
    "UnreadCount",
    "User",
  ],
  endpoints: () => ({}),
});
