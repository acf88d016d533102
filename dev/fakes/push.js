import { randomUUID } from "expo-crypto";

/** Registers a token that only the development server accepts. `GET /dev/pushes` lists the sends. */
export function createFakePush() {
  const token = `fake-${randomUUID()}`;
  return {
    platform: "ios",
    register: async () => token,
    onReceive: () => () => {},
  };
}
