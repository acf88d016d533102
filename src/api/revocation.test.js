import { refuse } from "../../test/fakeApi";
import { createFakeServices } from "../../test/fakeServices";
import { queueTokenRevocation, revokeQueuedToken } from "./revocation";

async function createDeviceWithQueuedToken() {
  const services = createFakeServices();
  await queueTokenRevocation(services, "old-token");
  return services;
}

test("a token that was queued offline is revoked on a later attempt", async () => {
  const services = await createDeviceWithQueuedToken();
  services.network.setConnected(false);
  await revokeQueuedToken(services);

  services.network.setConnected(true);
  await revokeQueuedToken(services);

  expect(services.api.getRequests("POST /auth/sign-out")).toMatchObject([{ token: "old-token" }]);
});

test.each([
  ["revokes", null],
  ["no longer knows", refuse(401, "unauthorized")],
])("a token that the server %s is deleted from the device", async (_name, reply) => {
  const services = await createDeviceWithQueuedToken();
  services.api.on("POST /auth/sign-out", reply);

  await revokeQueuedToken(services);

  expect(services.secureStore.items.size).toBe(0);
});

test("a token stays queued after a server error", async () => {
  const services = await createDeviceWithQueuedToken();
  services.api.on("POST /auth/sign-out", refuse(503, "service_unavailable"));

  await revokeQueuedToken(services);

  expect([...services.secureStore.items.values()]).toEqual(["old-token"]);
});
