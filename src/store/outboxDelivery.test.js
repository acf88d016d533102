import fc from "fast-check";

import { dropConnection, neverRespond, refuse } from "../../test/fakeApi";
import { createFakePostServer } from "../../test/fakes/postServer";
import { openTestStore } from "../../test/openTestStore";
import { EMPTY_DRAFT } from "../utils/postDraft";
import { connectionChanged, reachabilityChanged } from "./deviceSlice";
import { deliverOutbox } from "./outboxDelivery";
import { outboxActions, selectOutboxItem, selectOutboxItems } from "./outboxSlice";

const DRAFT = { ...EMPTY_DRAFT, category: "secret", body: "We shared one umbrella." };

async function openDevice() {
  const server = createFakePostServer();
  return { server, ...(await openTestStore({ routes: server.routes })) };
}

function queueDraft(store, fields) {
  return store.dispatch(outboxActions.itemQueued({ ...DRAFT, ...fields })).payload.id;
}

function editAndResubmit(store, id, fields) {
  const { draft } = selectOutboxItem(store.getState(), id);
  store.dispatch(outboxActions.itemEdited({ id, draft: { ...draft, ...fields } }));
  store.dispatch(outboxActions.itemResubmitted(id));
}

function reconnectAndDeliver(store) {
  store.dispatch(reachabilityChanged(true));
  return store.dispatch(deliverOutbox());
}

async function queueWithLostResponse({ server, store }, fields) {
  const id = queueDraft(store, fields);
  server.loseNextResponse();
  await store.dispatch(deliverOutbox());
  return id;
}

async function savePhotos(services, count) {
  const paths = await Promise.all(Array.from({ length: count }, () => services.photoFiles.save("account")));
  return paths.map((path) => ({ path }));
}

describe("a queued story", () => {
  test("is not sent while offline", async () => {
    const { api, store } = await openDevice();
    store.dispatch(connectionChanged(false));
    queueDraft(store);

    await store.dispatch(deliverOutbox());

    expect(api.getRequests("POST /posts")).toEqual([]);
  });

  test("keeps its options across a restart", async () => {
    const { server, store, restart } = await openDevice();
    queueDraft(store, { isAnonymous: true, allowComments: false, backgroundId: "dusk" });

    await (await restart()).store.dispatch(deliverOutbox());

    expect(server.getPosts()).toMatchObject([{ is_anonymous: true, allow_comments: false, background_id: "dusk" }]);
  });

  test("is sent once by two concurrent deliveries", async () => {
    const { api, store } = await openDevice();
    queueDraft(store);

    await Promise.all([store.dispatch(deliverOutbox()), store.dispatch(deliverOutbox())]);

    expect(api.getRequests("POST /posts")).toHaveLength(1);
  });

  test("is not sent while the member has it open", async () => {
    const { server, store } = await openDevice();
    store.dispatch(outboxActions.itemLocked(queueDraft(store)));

    await store.dispatch(deliverOutbox());

    expect(server.getPosts()).toEqual([]);
  });

  test("is not sent after a restart that interrupted its edit", async () => {
    const { server, store, restart } = await openDevice();
    store.dispatch(outboxActions.itemEdited({ id: queueDraft(store), draft: { ...DRAFT, body: "We sha" } }));

    await (await restart()).store.dispatch(deliverOutbox());

    expect(server.getPosts()).toEqual([]);
  });

  test("stays queued after a server error", async () => {
    const { api, store } = await openDevice();
    api.on("POST /posts", refuse(503, "service_unavailable"));
    queueDraft(store);

    await store.dispatch(deliverOutbox());

    expect(selectOutboxItems(store.getState())).toMatchObject([{ status: "queued" }]);
  });

  test("keeps its text and the reason after a refusal", async () => {
    const { api, store } = await openDevice();
    api.on("POST /posts", refuse(429, "daily_limit_reached"));
    queueDraft(store);

    await store.dispatch(deliverOutbox());

    expect(selectOutboxItems(store.getState())).toMatchObject([
      { status: "refused", draft: DRAFT, error: { code: "daily_limit_reached" } },
    ]);
  });

  test("is not sent when the device cannot record the attempt", async () => {
    const { api, services, store } = await openDevice();
    services.storage.multiSet.mockRejectedValue(new Error("database or disk is full"));
    queueDraft(store);

    await store.dispatch(deliverOutbox());

    expect(api.getRequests("POST /posts")).toEqual([]);
  });
});

describe("the photos of a queued story", () => {
  test("are restored when the app is killed during an upload", async () => {
    const { api, server, services, store, restart } = await openDevice();
    queueDraft(store, { photos: await savePhotos(services, 2) });
    const uploadStarted = new Promise((resolve) => {
      api.on("POST /media", () => {
        resolve();
        return neverRespond();
      });
    });
    store.dispatch(deliverOutbox());
    await uploadStarted;
    api.on("POST /media", server.routes["POST /media"]);

    await (await restart()).store.dispatch(deliverOutbox());

    expect(server.getPosts()).toMatchObject([
      { body: DRAFT.body, image_urls: [expect.any(String), expect.any(String)] },
    ]);
  });

  test("are not uploaded again by a retry", async () => {
    const device = await openDevice();
    await queueWithLostResponse(device, { photos: await savePhotos(device.services, 2) });

    await reconnectAndDeliver(device.store);

    expect(device.api.getRequests("POST /media")).toHaveLength(2);
  });

  test("are uploaded again after the server refused their uploads", async () => {
    const { api, services, store } = await openDevice();
    api.on("POST /posts", refuse(400, "invalid_request", "image_urls"));
    const id = queueDraft(store, { photos: await savePhotos(services, 1) });
    await store.dispatch(deliverOutbox());

    store.dispatch(outboxActions.itemResubmitted(id));
    await store.dispatch(deliverOutbox());

    expect(api.getRequests("POST /media")).toHaveLength(2);
  });

  test("are deleted from the device once it is published", async () => {
    const { services, store } = await openDevice();
    queueDraft(store, { photos: await savePhotos(services, 2) });

    await store.dispatch(deliverOutbox());

    expect(services.photoFiles.paths.size).toBe(0);
  });

  test("refuse the story when a proxy rejects their size", async () => {
    const { services, store } = await openDevice();
    services.photoFiles.upload = async () => ({ status: 413, body: "<html>Request Entity Too Large</html>" });
    queueDraft(store, { photos: await savePhotos(services, 1) });

    await store.dispatch(deliverOutbox());

    expect(selectOutboxItems(store.getState())).toMatchObject([{ error: { code: "payload_too_large" } }]);
  });

  test("refuse the story when a file is missing", async () => {
    const { store } = await openDevice();
    queueDraft(store, { photos: [{ path: "account/missing.jpg" }] });

    await store.dispatch(deliverOutbox());

    expect(selectOutboxItems(store.getState())).toMatchObject([{ error: { code: "photo_missing" } }]);
  });
});

describe("after a lost response", () => {
  test("the retry publishes no second post", async () => {
    const device = await openDevice();
    await queueWithLostResponse(device);

    const { store } = await device.restart();
    await store.dispatch(deliverOutbox());

    expect(device.server.getPosts()).toHaveLength(1);
    expect(selectOutboxItems(store.getState())).toEqual([]);
  });

  test("an edit is sent as an edit of the original post", async () => {
    const device = await openDevice();
    editAndResubmit(device.store, await queueWithLostResponse(device), { body: "Two umbrellas." });

    await reconnectAndDeliver(device.store);

    expect(device.api.getRequests("PATCH /posts/:id")).toMatchObject([{ body: { body: "Two umbrellas." } }]);
  });

  test("a switch to anonymous replaces the named post", async () => {
    const device = await openDevice();
    editAndResubmit(device.store, await queueWithLostResponse(device), { isAnonymous: true });

    await reconnectAndDeliver(device.store);

    expect(device.server.getPosts()).toMatchObject([{ is_anonymous: true }]);
  });

  test("the anonymous post waits until the named one is deleted", async () => {
    const device = await openDevice();
    editAndResubmit(device.store, await queueWithLostResponse(device), { isAnonymous: true });
    device.api.on("DELETE /posts/:id", dropConnection);

    await reconnectAndDeliver(device.store);

    expect(device.server.getPosts()).toHaveLength(1);
  });

  test("discarding deletes the post", async () => {
    const device = await openDevice();
    device.store.dispatch(outboxActions.itemDiscarded(await queueWithLostResponse(device)));

    await (await device.restart()).store.dispatch(deliverOutbox());

    expect(device.server.getPosts()).toEqual([]);
  });
});

test("any sequence of edits, restarts and lost responses ends in one post with the last text and anonymity", async () => {
  const edits = fc.record({ body: fc.constantFrom("a", "b", "c"), isAnonymous: fc.boolean() });
  const steps = fc.array(fc.oneof(edits, fc.constantFrom("loseResponse", "restart")), { maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      const device = await openDevice();
      const { server } = device;
      let { store, restart } = device;
      const id = queueDraft(store);
      for (const step of stepList) {
        if (step === "restart") {
          ({ store, restart } = await restart());
        } else if (step === "loseResponse") {
          server.loseNextResponse();
          await reconnectAndDeliver(store);
        } else {
          editAndResubmit(store, id, step);
        }
      }
      const { body, isAnonymous } = selectOutboxItem(store.getState(), id).draft;

      await reconnectAndDeliver(store);

      expect(server.getPosts()).toMatchObject([{ body, is_anonymous: isAnonymous }]);
    }),
    { seed: 4, numRuns: 100 },
  );
});
