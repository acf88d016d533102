import { randomUUID } from "node:crypto";

import { buildAuthor, buildMe } from "./builders";

export const buildModerator = () => buildMe({ role: "moderator" });

/** @returns {import("../src/api/generated/types").ReportedTarget} */
export function buildReportedTarget(fields) {
  return {
    target_type: "post",
    target_id: randomUUID(),
    author: buildAuthor(),
    snapshot: "Find your match tonight, link in my bio",
    images: [],
    reasons: [{ reason: "spam", count: 1 }],
    report_count: 1,
    is_hidden: false,
    first_reported_at: new Date().toISOString(),
    ...fields,
  };
}

/** @returns {import("../src/api/generated/types").ModerationRecord} */
export function buildModerationRecord(fields) {
  return {
    id: randomUUID(),
    action: "hide",
    target_type: "post",
    target_id: randomUUID(),
    author: buildAuthor(),
    snapshot: "Find your match tonight, link in my bio",
    moderator_handle: "night_watch",
    can_undo: true,
    created_at: new Date().toISOString(),
    ...fields,
  };
}

export function buildQueuePage(targets = []) {
  return { items: targets, next_cursor: null, open_count: targets.length };
}
