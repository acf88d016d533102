class Refusal {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A reply with the API's error body. */
export function refuse(status, code, field) {
  return new Refusal(status, { code, field, message: `Refused by the test with ${code}.` });
}

/** A reply that fails as a lost connection does. */
export function dropConnection() {
  throw new TypeError("Network request failed");
}

/** A reply that never arrives, for loading states. */
export function neverRespond() {
  return new Promise(() => {});
}

export function buildPage(items = [], nextCursor = null) {
  return { items, next_cursor: nextCursor };
}

// The requests that the app makes by itself, answered as for a new member.
const DEFAULT_ROUTES = {
  "GET /healthz": { status: "ok" },
  "GET /me/entitlement": { premium: false, product_id: null, expires_at: null },
  "GET /feeds/following": buildPage(),
  "GET /feeds/new": buildPage(),
  "GET /backgrounds": buildPage(),
  "GET /events": buildPage(),
  "GET /posts/:id/comments": buildPage(),
  "GET /users/:id/posts": buildPage(),
  "GET /notifications": buildPage(),
  "GET /notifications/unread-count": { unread_count: 0 },
  "GET /calendar/entries": { items: [], has_more: false },
  "PUT /push-token": null,
  "POST /auth/sign-out": null,
};

function matchRoute(route, request) {
  const pattern = route.replace(/:(\w+)/g, "(?<$1>[^/]+)");
  return new RegExp(`^${pattern}$`).exec(`${request.method} ${request.path}`);
}

function toResponse(reply) {
  if (reply instanceof Refusal) return new Response(JSON.stringify(reply.body), { status: reply.status });
  return reply == null ? new Response(null, { status: 204 }) : new Response(JSON.stringify(reply));
}

/**
 * Creates an API that answers `fetch` from a table such as `{"GET /posts/:id": reply}`. A reply is a JSON value, null
 * for 204, `refuse(...)`, or a function of `{params, query, body, token}` that returns one. Other routes answer 404.
 */
export function createFakeApi(routes) {
  const handlers = [...Object.entries(DEFAULT_ROUTES), ...Object.entries(routes ?? {})];
  const requests = [];

  async function findReply(request) {
    const handler = handlers.findLast(([route]) => matchRoute(route, request));
    if (!handler) return refuse(404, "not_found");
    const [route, reply] = handler;
    request.params = { ...matchRoute(route, request).groups };
    return typeof reply === "function" ? reply(request) : reply;
  }

  return {
    /** Replaces the reply of a route. */
    on: (route, reply) => handlers.push([route, reply]),
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),

    async fetch(input, init) {
      const httpRequest = new Request(input, init);
      const url = new URL(httpRequest.url);
      const text = await httpRequest.text();
      const request = {
        method: httpRequest.method,
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        body: text ? JSON.parse(text) : undefined,
        token: httpRequest.headers.get("Authorization")?.replace("Bearer ", ""),
      };
      requests.push(request);
      return toResponse(await findReply(request));
    },
  };
}
