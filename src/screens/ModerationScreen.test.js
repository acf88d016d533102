import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPage, refuse } from "../../test/fakeApi";
import {
  buildModerationRecord,
  buildModerator,
  buildQueuePage,
  buildReportedTarget,
} from "../../test/moderationBuilders";
import { pressButton } from "../../test/press";
import { renderApp } from "../../test/renderApp";
import { TAB_ROLE } from "../components/ui/Touchable";

const ACTION_ROUTE = "POST /moderation/actions";

function renderModeration({ targets = [], records = [], actionReply = null }) {
  return renderApp({
    user: buildModerator(),
    route: ["Moderation"],
    routes: {
      "GET /moderation/reports": buildQueuePage(targets),
      "GET /moderation/actions": buildPage(records),
      [ACTION_ROUTE]: actionReply,
    },
  });
}

async function confirmDialog(title, buttonName) {
  await screen.findByText(title);
  await pressButton(buttonName);
}

describe("queue", () => {
  test("shows a target's snapshot, reasons and state", async () => {
    const reasons = [
      { reason: "personal_info", count: 2 },
      { reason: "harassment", count: 1 },
    ];
    const target = buildReportedTarget({ reasons, report_count: 3, is_hidden: true });

    await renderModeration({ targets: [target] });

    expect(await screen.findByText("Post · 3 reports")).toBeOnTheScreen();
    expect(screen.getByText(target.snapshot)).toBeOnTheScreen();
    expect(screen.getByText("Personal info × 2")).toBeOnTheScreen();
    expect(screen.getByText("Auto-hidden")).toBeOnTheScreen();
  });

  test("offers no Hide for a reported member", async () => {
    await renderModeration({ targets: [buildReportedTarget({ target_type: "user" })] });

    await screen.findByText("Member · 1 report");
    expect(screen.queryByRole("button", { name: "Hide" })).toBeNull();
  });

  test("sends a confirmed action and reloads", async () => {
    const target = buildReportedTarget();
    const { api } = await renderModeration({ targets: [target] });
    await pressButton("Hide");
    api.on("GET /moderation/reports", buildQueuePage());

    await confirmDialog("Hide this?", "Hide");

    await screen.findByText("Nothing to review");
    expect(api.getRequests(ACTION_ROUTE)[0].body).toEqual({
      target_type: "post",
      target_id: target.target_id,
      action: "hide",
    });
  });

  test("sends nothing when the confirmation is cancelled", async () => {
    const { api } = await renderModeration({ targets: [buildReportedTarget()] });
    await pressButton("Ban");

    await confirmDialog("Ban @maple_leaf?", "Cancel");

    await screen.findByRole("button", { name: "Dismiss" });
    expect(api.getRequests(ACTION_ROUTE)).toEqual([]);
  });

  test("explains what a ban on anonymous content does", async () => {
    await renderModeration({ targets: [buildReportedTarget({ author: null })] });

    await pressButton("Ban");

    expect(await screen.findByText("Ban this anonymous author?")).toBeOnTheScreen();
  });

  test("shows the reason for a refused action", async () => {
    await renderModeration({ targets: [buildReportedTarget()], actionReply: refuse(403, "moderator_required") });
    await pressButton("Dismiss");

    await confirmDialog("Dismiss these reports?", "Dismiss");

    expect(await screen.findByText("Only moderators can do that.")).toBeOnTheScreen();
  });
});

describe("history", () => {
  test.each([
    { action: "hide", title: "Restore this?", buttonName: "Restore", expectedAction: "restore" },
    { action: "ban", title: "Lift the ban on @maple_leaf?", buttonName: "Lift ban", expectedAction: "unban" },
  ])("undoes $action with $expectedAction", async ({ action, title, buttonName, expectedAction }) => {
    const { api } = await renderModeration({ records: [buildModerationRecord({ action })] });
    fireEvent.press(screen.getByRole(TAB_ROLE, { name: "History" }));
    await pressButton("Undo");

    await confirmDialog(title, buttonName);

    await waitFor(() => expect(api.getRequests(ACTION_ROUTE)[0]?.body.action).toBe(expectedAction));
  });

  test("offers no undo for an action that is no longer in force", async () => {
    await renderModeration({ records: [buildModerationRecord({ can_undo: false })] });

    fireEvent.press(screen.getByRole(TAB_ROLE, { name: "History" }));

    await screen.findByText("By @night_watch");
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});
