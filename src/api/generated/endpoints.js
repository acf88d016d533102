// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    startSignIn: build.mutation({
      query: (queryArg) => ({
        url: `/auth/start`,
        method: "POST",
        body: queryArg.signInStart,
      }),
    }),
    verifySignIn: build.mutation({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.signInVerification,
      }),
    }),
    signOut: build.mutation({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    listPasskeys: build.query({
      query: () => ({ url: `/auth/passkeys` }),
    }),
    deletePasskey: build.mutation({
      query: (queryArg) => ({
        url: `/auth/passkeys/${queryArg.id}`,
        method: "DELETE",
      }),
    }),
    createPasskeyTicket: build.mutation({
      query: () => ({ url: `/auth/passkeys/tickets`, method: "POST" }),
    }),
    exchangePasskeyCode: build.mutation({
      query: (queryArg) => ({
        url: `/auth/passkeys/token`,
        method: "POST",
        body: queryArg.passkeyCodeExchange,
      }),
    }),
    getHandleAvailability: build.query({
      query: (queryArg) => ({
        url: `/handles/availability`,
        params: {
          handle: queryArg.handle,
        },
      }),
    }),
    createMe: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: "POST",
        body: queryArg.meCreation,
      }),
    }),
    getMe: build.query({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.meUpdate,
      }),
    }),
    deleteMe: build.mutation({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    exportMe: build.query({
      query: () => ({ url: `/me/export` }),
    }),
    getEntitlement: build.query({
      query: () => ({ url: `/me/entitlement` }),
    }),
    getUser: build.query({
      query: (queryArg) => ({ url: `/users/${queryArg.id}` }),
    }),
    followUser: build.mutation({
      query: (queryArg) => ({
        url: `/users/${queryArg.id}/follow`,
        method: "PUT",
      }),
    }),
    unfollowUser: build.mutation({
      query: (queryArg) => ({
        url: `/users/${queryArg.id}/follow`,
        method: "DELETE",
      }),
    }),
    muteUser: build.mutation({
      query: (queryArg) => ({
        url: `/users/${queryArg.id}/mute`,
        method: "PUT",
      }),
    }),
    unmuteUser: build.mutation({
      query: (queryArg) => ({
        url: `/users/${queryArg.id}/mute`,
        method: "DELETE",
      }),
    }),
    createPost: build.mutation({
      query: (queryArg) => ({
        url: `/posts`,
        method: "POST",
        body: queryArg.postCreation,
      }),
    }),
    getPost: build.query({
      query: (queryArg) => ({ url: `/posts/${queryArg.id}` }),
    }),
    updatePost: build.mutation({
      query: (queryArg) => ({
        url: `/posts/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.postUpdate,
      }),
    }),
    deletePost: build.mutation({
      query: (queryArg) => ({ url: `/posts/${queryArg.id}`, method: "DELETE" }),
    }),
    likePost: build.mutation({
      query: (queryArg) => ({
        url: `/posts/${queryArg.id}/like`,
        method: "PUT",
      }),
    }),
    unlikePost: build.mutation({
      query: (queryArg) => ({
        url: `/posts/${queryArg.id}/like`,
        method: "DELETE",
      }),
    }),
    hidePost: build.mutation({
      query: (queryArg) => ({
        url: `/posts/${queryArg.id}/hide`,
        method: "PUT",
      }),
    }),
    unhidePost: build.mutation({
      query: (queryArg) => ({
        url: `/posts/${queryArg.id}/hide`,
        method: "DELETE",
      }),
    }),
    listBackgrounds: build.query({
      query: () => ({ url: `/backgrounds` }),
    }),
    createComment: build.mutation({
      query: (queryArg) => ({
        url: `/posts/${queryArg.id}/comments`,
        method: "POST",
        body: queryArg.commentCreation,
      }),
    }),
    deleteComment: build.mutation({
      query: (queryArg) => ({
        url: `/comments/${queryArg.id}`,
        method: "DELETE",
      }),
    }),
    uploadMedia: build.mutation({
      query: (queryArg) => ({
        url: `/media`,
        method: "POST",
        body: queryArg.mediaUpload,
      }),
    }),
    getMedia: build.query({
      query: (queryArg) => ({ url: `/media/${queryArg.name}` }),
    }),
    getUnreadCount: build.query({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    markNotificationsRead: build.mutation({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: "POST",
        body: queryArg.notificationRead,
      }),
    }),
    putPushToken: build.mutation({
      query: (queryArg) => ({
        url: `/push-token`,
        method: "PUT",
        body: queryArg.pushToken,
      }),
    }),
    listCalendarChanges: build.query({
      query: (queryArg) => ({
        url: `/calendar/entries`,
        params: {
          since_version: queryArg.sinceVersion,
        },
      }),
    }),
    getCalendarEntry: build.query({
      query: (queryArg) => ({ url: `/calendar/entries/${queryArg.id}` }),
    }),
    putCalendarEntry: build.mutation({
      query: (queryArg) => ({
        url: `/calendar/entries/${queryArg.id}`,
        method: "PUT",
        body: queryArg.calendarEntryWrite,
      }),
    }),
    deleteCalendarEntry: build.mutation({
      query: (queryArg) => ({
        url: `/calendar/entries/${queryArg.id}`,
        method: "DELETE",
        params: {
          base_version: queryArg.baseVersion,
        },
      }),
    }),
    createReport: build.mutation({
      query: (queryArg) => ({
        url: `/reports`,
        method: "POST",
        body: queryArg.reportCreation,
      }),
    }),
    createModerationAction: build.mutation({
      query: (queryArg) => ({
        url: `/moderation/actions`,
        method: "POST",
        body: queryArg.moderationActionCreation,
      }),
    }),
    createEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events`,
        method: "POST",
        body: queryArg.eventCreation,
      }),
    }),
    getEvent: build.query({
      query: (queryArg) => ({ url: `/events/${queryArg.id}` }),
    }),
    updateEvent: build.mutation({
      query: (queryArg) => ({
        url: `/events/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.eventUpdate,
      }),
    }),
    submitPurchase: build.mutation({
      query: (queryArg) => ({
        url: `/purchases`,
        method: "POST",
        body: queryArg.purchaseSubmission,
      }),
    }),
    getHealth: build.query({
      query: () => ({ url: `/healthz` }),
    }),
    getReadiness: build.query({
      query: () => ({ url: `/readyz` }),
    }),
    getLegalPage: build.query({
      query: (queryArg) => ({
        url: `/legal/${queryArg.page}`,
        params: {
          locale: queryArg.locale,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export const {
  useStartSignInMutation,
  useVerifySignInMutation,
  useSignOutMutation,
  useListPasskeysQuery,
  useDeletePasskeyMutation,
  useCreatePasskeyTicketMutation,
  useExchangePasskeyCodeMutation,
  useGetHandleAvailabilityQuery,
  useCreateMeMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useExportMeQuery,
  useGetEntitlementQuery,
  useGetUserQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useMuteUserMutation,
  useUnmuteUserMutation,
  useCreatePostMutation,
  useGetPostQuery,
  useUpdatePostMutation,
  useDeletePostMutation,
  useLikePostMutation,
  useUnlikePostMutation,
  useHidePostMutation,
  useUnhidePostMutation,
  useListBackgroundsQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useUploadMediaMutation,
  useGetMediaQuery,
  useGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
  usePutPushTokenMutation,
  useListCalendarChangesQuery,
  useGetCalendarEntryQuery,
  usePutCalendarEntryMutation,
  useDeleteCalendarEntryMutation,
  useCreateReportMutation,
  useCreateModerationActionMutation,
  useCreateEventMutation,
  useGetEventQuery,
  useUpdateEventMutation,
  useSubmitPurchaseMutation,
  useGetHealthQuery,
  useGetReadinessQuery,
  useGetLegalPageQuery,
} = injectedRtkApi;
