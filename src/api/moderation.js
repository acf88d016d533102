import { defineCursorList } from "./cursorList";
import { generatedApi } from "./generated/endpoints";

const LIST_OPTIONS = { providesTags: ["Moderation"], keepUnusedDataFor: 0 };

const moderationApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createModerationAction: { invalidatesTags: ["Moderation", "PostList", "Post", "Comments"] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listModerationReports: build.infiniteQuery(
        defineCursorList(() => ({ url: "/moderation/reports" }), LIST_OPTIONS),
      ),
      listModerationActions: build.infiniteQuery(
        defineCursorList(() => ({ url: "/moderation/actions" }), LIST_OPTIONS),
      ),
    }),
  });

export const {
  useCreateModerationActionMutation,
  useCreateReportMutation,
  useListModerationActionsInfiniteQuery,
  useListModerationReportsInfiniteQuery,
} = moderationApi;
