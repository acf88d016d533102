import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";

import { buildAuthor, buildPost } from "../../../test/builders";
import { neverRespond } from "../../../test/fakeApi";
import { renderPostCard } from "../../../test/renderPost";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "file:///cache/card.png") }));

const CONSENTING_AUTHOR = buildAuthor({ show_handle_on_share: true });

async function openShareSheet(post, routes) {
  const app = await renderPostCard(post, routes);
  await userEvent.press(screen.getByRole("button", { name: "Share" }));
  return { ...app, preview: screen.getByLabelText("Image preview") };
}

test("the image holds only the category, the body and the wordmark", async () => {
  const { preview } = await openShareSheet(buildPost({ body: "A story." }));

  expect(preview).toHaveTextContent("One-sidedA story.koyoi");
});

test("the image shows the handle of an author who allows it", async () => {
  const { preview } = await openShareSheet(buildPost({ author: CONSENTING_AUTHOR }));

  expect(await within(preview).findByText("@maple_leaf")).toBeOnTheScreen();
});

test("a cached permission that the server has not confirmed shows no handle", async () => {
  const { preview } = await openShareSheet(buildPost({ author: CONSENTING_AUTHOR }), {
    "GET /posts/:id": neverRespond,
  });

  expect(preview).not.toHaveTextContent(/maple_leaf/);
});

test("the member's own anonymous post shows no handle", async () => {
  const { preview } = await openShareSheet(buildPost({ author: null, is_anonymous: true, is_own: true }));

  expect(preview).not.toHaveTextContent(/@/);
});

test("the body is cut after 300 characters", async () => {
  const { preview } = await openShareSheet(buildPost({ body: "❤️‍🔥".repeat(301) }));

  expect(within(preview).getByText(`${"❤️‍🔥".repeat(300)}…`)).toBeOnTheScreen();
});

test("Share passes the captured image to the system share sheet", async () => {
  const { services } = await openShareSheet(buildPost());

  await userEvent.press(screen.getByRole("button", { name: "Share" }));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      "file:///cache/card.png",
      expect.objectContaining({ mimeType: "image/png" }),
    ),
  );
});

test("a failed capture is reported in the sheet", async () => {
  await openShareSheet(buildPost());
  captureRef.mockRejectedValueOnce(new Error("The view was not drawn."));

  await userEvent.press(screen.getByRole("button", { name: "Share" }));

  expect(await screen.findByRole("alert")).toHaveTextContent("Couldn't share the image. Please try again.");
});
