// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
  "/auth/start": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Mail a six-digit sign-in code
     * @description The answer is the same for known, unknown and banned addresses.
     */
    post: operations["startSignIn"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/verify": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a sign-in code for a session */
    post: operations["verifySignIn"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/sign-out": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revoke the caller's session */
    post: operations["signOut"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/passkeys": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's passkeys */
    get: operations["listPasskeys"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/passkeys/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a passkey */
    delete: operations["deletePasskey"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/passkeys/tickets": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Issue a single-use ticket for registering a passkey
     * @description The app opens the hosted page `GET /auth/passkeys/authorize` with `redirect_uri`, `state`, `code_challenge` and `locale`. With `ticket` the page registers a passkey; without it the page signs in.
     */
    post: operations["createPasskeyTicket"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/passkeys/token": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange the hosted page's one-time code for a session */
    post: operations["exchangePasskeyCode"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/handles/availability": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check whether a handle is free
     * @description Allowed before onboarding.
     */
    get: operations["getHandleAvailability"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the caller's profile */
    get: operations["getMe"];
    put?: never;
    /** Create the caller's profile */
    post: operations["createMe"];
    /** Delete the caller's account */
    delete: operations["deleteMe"];
    options?: never;
    head?: never;
    /** Change the caller's profile */
    patch: operations["updateMe"];
    trace?: never;
  };
  "/me/export": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download the caller's data */
    get: operations["exportMe"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/entitlement": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the caller's premium status */
    get: operations["getEntitlement"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/users/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a profile */
    get: operations["getUser"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/users/{id}/posts": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List a user's posts
     * @description The caller's own list includes their anonymous and hidden posts.
     */
    get: operations["listUserPosts"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/users/{id}/follow": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Follow a user */
    put: operations["followUser"];
    post?: never;
    /** Stop following a user */
    delete: operations["unfollowUser"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/users/{id}/mute": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mute a user */
    put: operations["muteUser"];
    post?: never;
    /** Unmute a user */
    delete: operations["unmuteUser"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/mutes": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the users whom the caller has muted */
    get: operations["listMutes"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/feeds/following": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List posts by followed users */
    get: operations["listFollowingFeed"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/feeds/new": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List all posts, or those of one category */
    get: operations["listNewFeed"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/posts": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Publish a post
     * @description Repeating a request with the same `id` returns the original post and uses no quota.
     */
    post: operations["createPost"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/posts/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a post */
    get: operations["getPost"];
    put?: never;
    post?: never;
    /** Delete the caller's post */
    delete: operations["deletePost"];
    options?: never;
    head?: never;
    /** Edit the caller's post */
    patch: operations["updatePost"];
    trace?: never;
  };
  "/posts/{id}/like": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Like a post */
    put: operations["likePost"];
    post?: never;
    /** Remove a like */
    delete: operations["unlikePost"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/posts/{id}/hide": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Hide an anonymous post from the caller */
    put: operations["hidePost"];
    post?: never;
    /** Show a post that the caller has hidden */
    delete: operations["unhidePost"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/backgrounds": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List post backgrounds */
    get: operations["listBackgrounds"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/posts/{id}/comments": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a post's comments */
    get: operations["listComments"];
    put?: never;
    /**
     * Comment on a post
     * @description Repeating a request with the same `id` returns the original comment and uses no quota.
     */
    post: operations["createComment"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/comments/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete the caller's comment, or one under the caller's post */
    delete: operations["deleteComment"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/search/posts": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Find posts that contain every term */
    get: operations["searchPosts"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/search/users": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Find users by a prefix of their handle or display name */
    get: operations["searchUsers"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/media": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Upload an image
     * @description JPEG, PNG or WebP, up to 15 MB and 50 megapixels. The server re-encodes it as JPEG without metadata.
     */
    post: operations["uploadMedia"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/media/{name}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Download an image
     * @description A calendar photo needs its owner's token; anyone else gets 404.
     */
    get: operations["getMedia"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/notifications": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's notifications */
    get: operations["listNotifications"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/notifications/unread-count": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count unread notifications */
    get: operations["getUnreadCount"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/notifications/read": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark notifications as read */
    post: operations["markNotificationsRead"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/push-token": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Register this session's push token
     * @description Answers 503 when the platform's push channel is not configured.
     */
    put: operations["putPushToken"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/calendar/entries": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List calendar changes after a version */
    get: operations["listCalendarChanges"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/calendar/entries/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a calendar entry */
    get: operations["getCalendarEntry"];
    /**
     * Create or replace a calendar entry
     * @description A stale `base_version` is a `version_conflict`, unless the entry is deleted, which restores it, or already holds these values.
     */
    put: operations["putCalendarEntry"];
    post?: never;
    /** Delete a calendar entry */
    delete: operations["deleteCalendarEntry"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/reports": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report a post, comment or user */
    post: operations["createReport"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/moderation/reports": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List targets with open reports (moderators) */
    get: operations["listModerationReports"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/moderation/actions": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List recorded actions (moderators) */
    get: operations["listModerationActions"];
    put?: never;
    /** Act on a target (moderators) */
    post: operations["createModerationAction"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/events": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List events */
    get: operations["listEvents"];
    put?: never;
    /** Publish an event (moderators) */
    post: operations["createEvent"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/events/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read an event */
    get: operations["getEvent"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Edit an event (moderators) */
    patch: operations["updateEvent"];
    trace?: never;
  };
  "/events/{id}/posts": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List an event's posts */
    get: operations["listEventPosts"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/purchases": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify a store receipt */
    post: operations["submitPurchase"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/healthz": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the process is running */
    get: operations["getHealth"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/readyz": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check the process's dependencies */
    get: operations["getReadiness"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/legal/{page}": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a legal or contact page */
    get: operations["getLegalPage"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Error: {
      code: components["schemas"]["ErrorCode"];
      /** @description Technical English. Clients choose their wording by `code`. */
      message: string;
      /** @description The request field at fault. */
      field?: string;
    };
    /**
     * @description | Status | Codes |
     *     | --- | --- |
     *     | 400 | `invalid_request`, `invalid_code`, `invalid_receipt` |
     *     | 401 | `unauthorized` |
     *     | 403 | `onboarding_required`, `account_banned`, `moderator_required`, `premium_required`, `comments_closed`, `follow_unavailable`, `anonymous_posting_disabled` |
     *     | 404 | `not_found`, also for content that the caller may not see |
     *     | 409 | `handle_taken`, `id_conflict`, `version_conflict`, `purchase_already_bound` |
     *     | 413, 415 | `payload_too_large`, `unsupported_media_type` |
     *     | 429 | `daily_limit_reached`, `rate_limited` |
     *     | 500, 503 | `internal_error`, `service_unavailable` |
     * @enum {string}
     */
    ErrorCode:
      | "invalid_request"
      | "invalid_code"
      | "invalid_receipt"
      | "unauthorized"
      | "onboarding_required"
      | "account_banned"
      | "moderator_required"
      | "premium_required"
      | "comments_closed"
      | "follow_unavailable"
      | "anonymous_posting_disabled"
      | "not_found"
      | "handle_taken"
      | "id_conflict"
      | "version_conflict"
      | "purchase_already_bound"
      | "payload_too_large"
      | "unsupported_media_type"
      | "daily_limit_reached"
      | "rate_limited"
      | "internal_error"
      | "service_unavailable";
    /** @enum {string} */
    Category: "mutual" | "one_sided" | "secret" | "married" | "same_sex" | "oshi" | "advice" | "seeking" | "other";
    /** @enum {string} */
    ContentState: "visible" | "hidden" | "deleted";
    /** @enum {string} */
    Locale: "en" | "ja";
    /** @enum {string} */
    Platform: "ios" | "android";
    /** @enum {string} */
    Role: "member" | "moderator";
    /** @enum {string} */
    LegalPageName: "terms" | "privacy" | "guidelines" | "contact";
    Health: {
      /** @enum {string} */
      status: "ok" | "degraded";
    };
    SignInStart: {
      /** @description A bare address. */
      email: string;
      locale?: components["schemas"]["Locale"];
    };
    SignInVerification: {
      email: string;
      code: string;
    };
    Session: {
      token: string;
      /** @description Null before onboarding. */
      user: components["schemas"]["Me"] | null;
    };
    Passkey: {
      /** Format: uuid */
      id: string;
      /** @description Whether the authenticator backs the passkey up to other devices. */
      is_synced: boolean;
      /** Format: date-time */
      created_at: string;
      /** Format: date-time */
      last_used_at: string | null;
    };
    PasskeyPage: {
      items: components["schemas"]["Passkey"][];
      next_cursor: string | null;
    };
    PasskeyTicket: {
      ticket: string;
    };
    PasskeyCodeExchange: {
      code: string;
      code_verifier: string;
      redirect_uri: string;
    };
    HandleAvailability: {
      is_available: boolean;
    };
    Author: {
      /** Format: uuid */
      id: string;
      handle: string;
      display_name: string;
      avatar_url: string | null;
      show_handle_on_share: boolean;
    };
    AuthorPage: {
      items: components["schemas"]["Author"][];
      next_cursor: string | null;
    };
    User: components["schemas"]["Author"] & {
      bio: string;
      follower_count: number;
      following_count: number;
      /** @description Whether the caller follows this user. */
      is_following: boolean;
      /** @description Whether the caller has muted this user. */
      is_muted: boolean;
    };
    Me: components["schemas"]["Author"] & {
      bio: string;
      follower_count: number;
      following_count: number;
      interests: components["schemas"]["Interests"];
      role: components["schemas"]["Role"];
      /** Format: date-time */
      created_at: string;
    };
    Interests: components["schemas"]["Category"][];
    MeCreation: {
      /** @description 3 to 20 ASCII letters, digits and underscores after NFKC. */
      handle: string;
      /** @description 1 to 30 characters. */
      display_name: string;
      interests?: components["schemas"]["Interests"];
      /** @description Must be true. */
      age_confirmed: boolean;
    };
    MeUpdate: {
      /** @description 1 to 30 characters. */
      display_name?: string;
      /** @description Up to 160 characters. */
      bio?: string;
      /** @description The caller's own `avatar` upload. Null removes the avatar. */
      avatar_url?: string | null;
      interests?: components["schemas"]["Interests"];
      show_handle_on_share?: boolean;
    };
    /** @enum {string} */
    MediaPurpose: "post" | "avatar" | "banner" | "calendar";
    MediaUpload: {
      /** Format: binary */
      file: string;
      purpose: components["schemas"]["MediaPurpose"];
    };
    Image: {
      url: string;
      /** @description The list-size variant. */
      thumbnail_url: string;
      width: number;
      height: number;
    };
    ImageURLs: string[];
    Background: {
      id: string;
      name: string;
      /** @description Null for a background without artwork. */
      asset_url: string | null;
      is_premium: boolean;
    };
    BackgroundPage: {
      items: components["schemas"]["Background"][];
      next_cursor: string | null;
    };
    Post: {
      /** Format: uuid */
      id: string;
      /** @description Null for an anonymous post, for its own author too. */
      author: components["schemas"]["Author"] | null;
      category: components["schemas"]["Category"];
      body: string;
      image_urls: components["schemas"]["ImageURLs"];
      images: components["schemas"]["Image"][];
      background_id: string;
      /** Format: uuid */
      event_id: string | null;
      event_title: string | null;
      /** @description Whether the caller may comment. */
      allow_comments: boolean;
      like_count: number;
      comment_count: number;
      state: components["schemas"]["ContentState"];
      is_anonymous: boolean;
      is_liked: boolean;
      is_own: boolean;
      /** Format: date-time */
      created_at: string;
      /** Format: date-time */
      edited_at: string | null;
    };
    PostPage: {
      items: components["schemas"]["Post"][];
      next_cursor: string | null;
    };
    PostCreation: {
      /** Format: uuid */
      id: string;
      category: components["schemas"]["Category"];
      /** @description 1 to 2000 characters. */
      body: string;
      image_urls?: components["schemas"]["ImageURLs"];
      /** @default plain */
      background_id?: string;
      /**
       * Format: uuid
       * @description An active event.
       */
      event_id?: string | null;
      /** @default true */
      allow_comments?: boolean;
      /**
       * @description Cannot be changed later.
       * @default false
       */
      is_anonymous?: boolean;
    };
    PostUpdate: {
      category?: components["schemas"]["Category"];
      /** @description 1 to 2000 characters. */
      body?: string;
      image_urls?: components["schemas"]["ImageURLs"];
      background_id?: string;
      /**
       * Format: uuid
       * @description An active event, or the post's current one. Null detaches it.
       */
      event_id?: string | null;
      allow_comments?: boolean;
    };
    LikeState: {
      is_liked: boolean;
      like_count: number;
    };
    Comment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      post_id: string;
      /** @description Null for a comment by the author of an anonymous post. */
      author: components["schemas"]["Author"] | null;
      body: string;
      state: components["schemas"]["ContentState"];
      is_post_author: boolean;
      is_own: boolean;
      /** Format: date-time */
      created_at: string;
    };
    CommentPage: {
      items: components["schemas"]["Comment"][];
      next_cursor: string | null;
    };
    CommentCreation: {
      /** Format: uuid */
      id: string;
      /** @description 1 to 500 characters. */
      body: string;
    };
    /** @enum {string} */
    NotificationType: "like" | "comment" | "follow" | "event";
    Notification: {
      /** Format: uuid */
      id: string;
      type: components["schemas"]["NotificationType"];
      /** @description Null for an event notice. */
      actor: components["schemas"]["Author"] | null;
      /**
       * Format: uuid
       * @description The post for a like or comment, the follower for a follow, and the event for an event notice.
       */
      target_id: string;
      /** @description The start of the liked post or of the comment, or the event's title. Empty for a follow. */
      preview: string;
      read: boolean;
      /** Format: date-time */
      created_at: string;
    };
    NotificationPage: {
      items: components["schemas"]["Notification"][];
      next_cursor: string | null;
    };
    UnreadCount: {
      /** @description Counting stops at 1000. */
      unread_count: number;
    };
    NotificationRead: {
      /**
       * Format: date-time
       * @description The `created_at` of the newest notification to mark. All are marked when it is omitted.
       */
      until?: string;
    };
    PushPreferences: {
      like: boolean;
      comment: boolean;
      follow: boolean;
      event: boolean;
    };
    PushToken: {
      token: string;
      platform: components["schemas"]["Platform"];
      prefs: components["schemas"]["PushPreferences"];
      locale?: components["schemas"]["Locale"];
    };
    /** @enum {string} */
    CalendarTag: "anniversary" | "date" | "plan" | "other";
    WallClockTime: string | null;
    CalendarEntry: {
      /** Format: uuid */
      id: string;
      /** Format: int64 */
      version: number;
      title: string;
      /** Format: date */
      date: string;
      time: components["schemas"]["WallClockTime"];
      note: string;
      tag: components["schemas"]["CalendarTag"];
      photo_url: string | null;
      /** Format: date-time */
      remind_at: string | null;
      repeats_yearly: boolean;
      /** Format: date-time */
      updated_at: string;
    };
    CalendarEntryWrite: {
      /**
       * Format: int64
       * @description 0 creates the entry.
       */
      base_version: number;
      /** @description 1 to 60 characters. */
      title: string;
      /** Format: date */
      date: string;
      time?: components["schemas"]["WallClockTime"];
      /**
       * @description Up to 2000 characters.
       * @default
       */
      note?: string;
      tag: components["schemas"]["CalendarTag"];
      photo_url?: string | null;
      /** Format: date-time */
      remind_at?: string | null;
      /** @default false */
      repeats_yearly?: boolean;
    };
    CalendarTombstone: {
      /** Format: uuid */
      id: string;
      /** Format: int64 */
      version: number;
      is_deleted: boolean;
    };
    CalendarChange: components["schemas"]["CalendarEntry"] | components["schemas"]["CalendarTombstone"];
    CalendarChanges: {
      items: components["schemas"]["CalendarChange"][];
      has_more: boolean;
    };
    /** @enum {string} */
    TargetType: "post" | "comment" | "user";
    /** @enum {string} */
    ReportReason: "spam" | "harassment" | "sexual" | "personal_info" | "other";
    ReportCreation: {
      target_type: components["schemas"]["TargetType"];
      /** Format: uuid */
      target_id: string;
      reason: components["schemas"]["ReportReason"];
    };
    ReasonCount: {
      reason: components["schemas"]["ReportReason"];
      count: number;
    };
    ReportedTarget: {
      target_type: components["schemas"]["TargetType"];
      /** Format: uuid */
      target_id: string;
      /** @description The author, or the reported user. Null for anonymous content. */
      author: components["schemas"]["Author"] | null;
      /** @description The text at the time of the first open report. */
      snapshot: string;
      /** @description A reported post's current images. */
      images: components["schemas"]["Image"][];
      reasons: components["schemas"]["ReasonCount"][];
      report_count: number;
      is_hidden: boolean;
      /** Format: date-time */
      first_reported_at: string;
    };
    ReportedTargetPage: {
      items: components["schemas"]["ReportedTarget"][];
      next_cursor: string | null;
      /** @description The number of targets on all pages. */
      open_count: number;
    };
    /** @enum {string} */
    ModerationAction: "hide" | "dismiss" | "ban" | "restore" | "unban";
    ModerationActionCreation: {
      target_type: components["schemas"]["TargetType"];
      /** Format: uuid */
      target_id: string;
      action: components["schemas"]["ModerationAction"];
    };
    ModerationRecord: {
      /** Format: uuid */
      id: string;
      action: components["schemas"]["ModerationAction"];
      target_type: components["schemas"]["TargetType"];
      /**
       * Format: uuid
       * @description Null once its account is erased.
       */
      target_id: string | null;
      /** @description Null for anonymous content and erased accounts. */
      author: components["schemas"]["Author"] | null;
      snapshot: string;
      /** @description Null for the database console and erased accounts. */
      moderator_handle: string | null;
      /** @description Whether a `hide` or `ban` is still in force. Send `restore` or `unban` for the same target to undo it. */
      can_undo: boolean;
      /** Format: date-time */
      created_at: string;
    };
    ModerationRecordPage: {
      items: components["schemas"]["ModerationRecord"][];
      next_cursor: string | null;
    };
    /** @enum {string} */
    EventStatus: "upcoming" | "active" | "past";
    Event: {
      /** Format: uuid */
      id: string;
      title: string;
      description: string;
      banner_url: string | null;
      hashtag: string;
      category: components["schemas"]["Category"];
      status: components["schemas"]["EventStatus"];
      /** Format: date-time */
      starts_at: string;
      /** Format: date-time */
      ends_at: string;
    };
    EventPage: {
      items: components["schemas"]["Event"][];
      next_cursor: string | null;
    };
    EventCreation: {
      /**
       * Format: uuid
       * @description A repeated id replaces that event and sends no second notice.
       */
      id?: string;
      /** @description 1 to 60 characters. */
      title: string;
      /**
       * @description Up to 1000 characters.
       * @default
       */
      description?: string;
      banner_url?: string | null;
      /** @description 1 to 30 characters without whitespace. A leading number sign is dropped. */
      hashtag: string;
      category: components["schemas"]["Category"];
      /** Format: date-time */
      starts_at: string;
      /** Format: date-time */
      ends_at: string;
    };
    EventUpdate: {
      title?: string;
      description?: string;
      banner_url?: string | null;
      hashtag?: string;
      category?: components["schemas"]["Category"];
      /** Format: date-time */
      starts_at?: string;
      /** Format: date-time */
      ends_at?: string;
    };
    PurchaseSubmission: {
      platform: components["schemas"]["Platform"];
      /** @description The App Store's signed transaction, or Google Play's purchase token. */
      receipt: string;
    };
    Entitlement: {
      premium: boolean;
      product_id: string | null;
      /** Format: date-time */
      expires_at: string | null;
    };
  };
  responses: {
    /** @description A refusal or failure. A 429 carries `Retry-After`. */
    ErrorResponse: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        "application/json": components["schemas"]["Error"];
      };
    };
  };
  parameters: {
    ID: string;
    /** @description The previous page's `next_cursor`. */
    Cursor: string;
    /** @description 2 to 100 characters. Width, case and the kind of kana are ignored. */
    Query: string;
    MediaName: string;
    LegalPage: components["schemas"]["LegalPageName"];
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type Error = components["schemas"]["Error"];
export type ErrorCode = components["schemas"]["ErrorCode"];
export type Category = components["schemas"]["Category"];
export type ContentState = components["schemas"]["ContentState"];
export type Locale = components["schemas"]["Locale"];
export type Platform = components["schemas"]["Platform"];
export type Role = components["schemas"]["Role"];
export type LegalPageName = components["schemas"]["LegalPageName"];
export type Health = components["schemas"]["Health"];
export type SignInStart = components["schemas"]["SignInStart"];
export type SignInVerification = components["schemas"]["SignInVerification"];
export type Session = components["schemas"]["Session"];
export type Passkey = components["schemas"]["Passkey"];
export type PasskeyPage = components["schemas"]["PasskeyPage"];
export type PasskeyTicket = components["schemas"]["PasskeyTicket"];
export type PasskeyCodeExchange = components["schemas"]["PasskeyCodeExchange"];
export type HandleAvailability = components["schemas"]["HandleAvailability"];
export type Author = components["schemas"]["Author"];
export type AuthorPage = components["schemas"]["AuthorPage"];
export type User = components["schemas"]["User"];
export type Me = components["schemas"]["Me"];
export type Interests = components["schemas"]["Interests"];
export type MeCreation = components["schemas"]["MeCreation"];
export type MeUpdate = components["schemas"]["MeUpdate"];
export type MediaPurpose = components["schemas"]["MediaPurpose"];
export type MediaUpload = components["schemas"]["MediaUpload"];
export type Image = components["schemas"]["Image"];
export type ImageUrLs = components["schemas"]["ImageURLs"];
export type Background = components["schemas"]["Background"];
export type BackgroundPage = components["schemas"]["BackgroundPage"];
export type Post = components["schemas"]["Post"];
export type PostPage = components["schemas"]["PostPage"];
export type PostCreation = components["schemas"]["PostCreation"];
export type PostUpdate = components["schemas"]["PostUpdate"];
export type LikeState = components["schemas"]["LikeState"];
export type Comment = components["schemas"]["Comment"];
export type CommentPage = components["schemas"]["CommentPage"];
export type CommentCreation = components["schemas"]["CommentCreation"];
export type NotificationType = components["schemas"]["NotificationType"];
export type Notification = components["schemas"]["Notification"];
export type NotificationPage = components["schemas"]["NotificationPage"];
export type UnreadCount = components["schemas"]["UnreadCount"];
export type NotificationRead = components["schemas"]["NotificationRead"];
export type PushPreferences = components["schemas"]["PushPreferences"];
export type PushToken = components["schemas"]["PushToken"];
export type CalendarTag = components["schemas"]["CalendarTag"];
export type WallClockTime = components["schemas"]["WallClockTime"];
export type CalendarEntry = components["schemas"]["CalendarEntry"];
export type CalendarEntryWrite = components["schemas"]["CalendarEntryWrite"];
export type CalendarTombstone = components["schemas"]["CalendarTombstone"];
export type CalendarChange = components["schemas"]["CalendarChange"];
export type CalendarChanges = components["schemas"]["CalendarChanges"];
export type TargetType = components["schemas"]["TargetType"];
export type ReportReason = components["schemas"]["ReportReason"];
export type ReportCreation = components["schemas"]["ReportCreation"];
export type ReasonCount = components["schemas"]["ReasonCount"];
export type ReportedTarget = components["schemas"]["ReportedTarget"];
export type ReportedTargetPage = components["schemas"]["ReportedTargetPage"];
export type ModerationAction = components["schemas"]["ModerationAction"];
export type ModerationActionCreation = components["schemas"]["ModerationActionCreation"];
export type ModerationRecord = components["schemas"]["ModerationRecord"];
export type ModerationRecordPage = components["schemas"]["ModerationRecordPage"];
export type EventStatus = components["schemas"]["EventStatus"];
export type Event = components["schemas"]["Event"];
export type EventPage = components["schemas"]["EventPage"];
export type EventCreation = components["schemas"]["EventCreation"];
export type EventUpdate = components["schemas"]["EventUpdate"];
export type PurchaseSubmission = components["schemas"]["PurchaseSubmission"];
export type Entitlement = components["schemas"]["Entitlement"];
export type ResponseErrorResponse = components["responses"]["ErrorResponse"];
export type ParameterId = components["parameters"]["ID"];
export type ParameterCursor = components["parameters"]["Cursor"];
export type ParameterQuery = components["parameters"]["Query"];
export type ParameterMediaName = components["parameters"]["MediaName"];
export type ParameterLegalPage = components["parameters"]["LegalPage"];
export type $defs = Record<string, never>;
export interface operations {
  startSignIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["SignInStart"];
      };
    };
    responses: {
      /** @description The code was mailed. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  verifySignIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["SignInVerification"];
      };
    };
    responses: {
      /** @description The new session. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Session"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The session, its sockets and its push token are gone. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listPasskeys: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description All passkeys, newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PasskeyPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  deletePasskey: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The passkey is removed. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createPasskeyTicket: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The ticket. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PasskeyTicket"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  exchangePasskeyCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PasskeyCodeExchange"];
      };
    };
    responses: {
      /** @description The new session. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Session"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getHandleAvailability: {
    parameters: {
      query: {
        handle: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The availability. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["HandleAvailability"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The profile. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Me"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["MeCreation"];
      };
    };
    responses: {
      /** @description The profile. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Me"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  deleteMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account is hidden and queued for erasure. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  updateMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["MeUpdate"];
      };
    };
    responses: {
      /** @description The profile. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Me"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  exportMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description JSON files and photos. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/zip": string;
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getEntitlement: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The entitlement. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Entitlement"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The profile. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["User"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listUserPosts: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PostPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  followUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The caller follows the user. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  unfollowUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The caller does not follow the user. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  muteUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The user is muted, and follows in both directions are removed. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  unmuteUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The user is not muted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listMutes: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Most recently muted first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["AuthorPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listFollowingFeed: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first, without anonymous posts. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PostPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listNewFeed: {
    parameters: {
      query?: {
        category?: components["schemas"]["Category"];
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PostPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createPost: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PostCreation"];
      };
    };
    responses: {
      /** @description The post. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Post"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getPost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The post. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Post"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  deletePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The text, images, comments and notifications are erased. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  updatePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PostUpdate"];
      };
    };
    responses: {
      /** @description The post. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Post"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  likePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The resulting state. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["LikeState"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  unlikePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The resulting state. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["LikeState"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  hidePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The caller no longer sees the post. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  unhidePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The caller sees the post again. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listBackgrounds: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description All backgrounds, in picker order. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["BackgroundPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listComments: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Oldest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CommentPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createComment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CommentCreation"];
      };
    };
    responses: {
      /** @description The comment. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Comment"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  deleteComment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The comment is erased. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  searchPosts: {
    parameters: {
      query: {
        /** @description 2 to 100 characters. Width, case and the kind of kana are ignored. */
        q: components["parameters"]["Query"];
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PostPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  searchUsers: {
    parameters: {
      query: {
        /** @description 2 to 100 characters. Width, case and the kind of kana are ignored. */
        q: components["parameters"]["Query"];
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The matching users. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["AuthorPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  uploadMedia: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "multipart/form-data": components["schemas"]["MediaUpload"];
      };
    };
    responses: {
      /** @description The stored image. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Image"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getMedia: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        name: components["parameters"]["MediaName"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The image. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "image/jpeg": string;
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["NotificationPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getUnreadCount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The count. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["UnreadCount"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  markNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        "application/json": components["schemas"]["NotificationRead"];
      };
    };
    responses: {
      /** @description They are read. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  putPushToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PushToken"];
      };
    };
    responses: {
      /** @description The token belongs to this session alone. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listCalendarChanges: {
    parameters: {
      query?: {
        since_version?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Up to 500 changes in version order. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarChanges"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getCalendarEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The entry. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarEntry"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  putCalendarEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CalendarEntryWrite"];
      };
    };
    responses: {
      /** @description The entry with its new version. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarEntry"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  deleteCalendarEntry: {
    parameters: {
      query: {
        base_version: number;
      };
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description A tombstone replaces the entry. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ReportCreation"];
      };
    };
    responses: {
      /** @description The report is stored. A member has one open report per target. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listModerationReports: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One item per target, oldest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ReportedTargetPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listModerationActions: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ModerationRecordPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createModerationAction: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ModerationActionCreation"];
      };
    };
    responses: {
      /** @description The action is applied and recorded. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listEvents: {
    parameters: {
      query?: {
        status?: components["schemas"]["EventStatus"];
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Latest start first. Only moderators see upcoming events. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["EventPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  createEvent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["EventCreation"];
      };
    };
    responses: {
      /** @description The event. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Event"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The event. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Event"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  updateEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["EventUpdate"];
      };
    };
    responses: {
      /** @description The event. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Event"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  listEventPosts: {
    parameters: {
      query?: {
        /** @description The previous page's `next_cursor`. */
        cursor?: components["parameters"]["Cursor"];
      };
      header?: never;
      path: {
        id: components["parameters"]["ID"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Newest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PostPage"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  submitPurchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PurchaseSubmission"];
      };
    };
    responses: {
      /** @description The resulting entitlement. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Entitlement"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The process is running. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Health"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description PostgreSQL answers. The status is `degraded` while Redis does not. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Health"];
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
  getLegalPage: {
    parameters: {
      query?: {
        locale?: components["schemas"]["Locale"];
      };
      header?: never;
      path: {
        page: components["parameters"]["LegalPage"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The page, in `locale` or else the Accept-Language. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "text/html": string;
        };
      };
      default: components["responses"]["ErrorResponse"];
    };
  };
}
