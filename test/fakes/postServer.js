import { randomUUID } from "node:crypto";

import { buildPost } from "../builders";
import { dropConnection, refuse } from "../fakeApi";

function buildImage(url) {
  return { url, thumbnail_url: url, width: 800, height: 600 };
}

/** The post routes with the server's rule that a repeated id returns the original post. Pass `routes` to the fake API. */
export function createFakePostServer(initialPosts = []) {
  const postsById = new Map(initialPosts.map((post) => [post.id, post]));
  let isNextResponseLost = false;

  function storePost(post) {
    postsById.set(post.id, { ...post, images: post.image_urls.map(buildImage) });
    return postsById.get(post.id);
  }

  function createPost({ body }) {
    const post = postsById.get(body.id) ?? storePost(buildPost({ ...body, is_own: true }));
    if (!isNextResponseLost) return post;
    isNextResponseLost = false;
    return dropConnection();
  }

  return {
    getPosts: () => [...postsById.values()],

    /** The next `POST /posts` is committed, and its response never arrives. */
    loseNextResponse() {
      isNextResponseLost = true;
    },

    routes: {
      "POST /media": () => buildImage(`/media/${randomUUID()}.jpg`),
      "POST /posts": createPost,
      "GET /posts/:id": ({ params }) => postsById.get(params.id) ?? refuse(404, "not_found"),
      "PATCH /posts/:id": ({ params, body }) => storePost({ ...postsById.get(params.id), ...body }),
      "DELETE /posts/:id": ({ params }) => (postsById.delete(params.id) ? null : refuse(404, "not_found")),
    },
  };
}
