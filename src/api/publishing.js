// The requests that publish or edit a post. Each thunk rejects with an `ApiError`.

import { buildPostFields, getPhotoPaths, pickChangedFields } from "../utils/postDraft";
import { mediaApi } from "./media";
import { storeCreatedPost, storeEditedPost } from "./postCache";
import { postsApi } from "./posts";

function sendMutation(endpoint, args) {
  return (dispatch) => dispatch(endpoint.initiate(args, { track: false })).unwrap();
}

/** Resolves to the upload's URL. */
export function uploadPostPhoto(path, onProgress) {
  return async (dispatch) => {
    const image = await dispatch(sendMutation(mediaApi.endpoints.uploadPhoto, { path, purpose: "post", onProgress }));
    return image.url;
  };
}

export function createPost(postCreation) {
  return async (dispatch) => {
    const post = await dispatch(sendMutation(postsApi.endpoints.createPost, { postCreation }));
    dispatch(storeCreatedPost(post));
    return post;
  };
}

/** Sends the `fields` that differ from `post`. Without any there is no request, so the post is not marked as edited. */
export function updatePost(post, fields) {
  return async (dispatch) => {
    const postUpdate = pickChangedFields(post, fields);
    if (Object.keys(postUpdate).length === 0) return post;
    const editedPost = await dispatch(sendMutation(postsApi.endpoints.updatePost, { id: post.id, postUpdate }));
    dispatch(storeEditedPost(editedPost));
    // The post may now belong in a list that has never held it.
    if ("category" in postUpdate || "event_id" in postUpdate) dispatch(postsApi.util.invalidateTags(["PostList"]));
    return editedPost;
  };
}

export function deletePostIfPresent(id) {
  return async (dispatch) => {
    try {
      await dispatch(sendMutation(postsApi.endpoints.deletePost, { id }));
    } catch (error) {
      if (error.code !== "not_found") throw error;
    }
  };
}

/** Uploads the new photos of `draft` and applies it to the published `post`. `onProgress` takes `(path, fraction)`. */
export function savePostEdit(post, draft, onProgress) {
  return async (dispatch) => {
    const imageUrlsByPath = {};
    for (const path of getPhotoPaths(draft)) {
      imageUrlsByPath[path] = await dispatch(uploadPostPhoto(path, (fraction) => onProgress(path, fraction)));
    }
    return dispatch(updatePost(post, buildPostFields(draft, imageUrlsByPath)));
  };
}
