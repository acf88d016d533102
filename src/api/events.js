import { defineCursorList } from "./cursorList";
import { generatedApi } from "./generated/endpoints";
import { definePostList } from "./postList";

const eventsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getEvent: { providesTags: ["Events"] },
      createEvent: { invalidatesTags: ["Events"] },
      updateEvent: { invalidatesTags: ["Events"] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listEvents: build.infiniteQuery(
        defineCursorList(({ status }) => ({ url: "/events", params: { status } }), { providesTags: ["Events"] }),
      ),
      listEventPosts: build.infiniteQuery(definePostList(({ id }) => ({ url: `/events/${id}/posts` }))),
    }),
  });

export const {
  useCreateEventMutation,
  useGetEventQuery,
  useListEventPostsInfiniteQuery,
  useListEventsInfiniteQuery,
  useUpdateEventMutation,
} = eventsApi;
