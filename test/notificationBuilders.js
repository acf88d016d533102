import { randomUUID } from "node:crypto";
import { buildAuthor } from "./builders";

/** @returns {import("../src/api/generated/types").Notification} */
export function buildNotification(fields) {
  return {
    id: randomUUID(),
    type: "like",
    actor: buildAuthor(),
    target_id: randomUUID(),
    preview: "He remembered my coffee order",
    read: false,
    created_at: new Date().toISOString(),
    ...fields,
  };
}
