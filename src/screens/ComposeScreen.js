import NewPostComposer from "../components/compose/NewPostComposer";
import PublishedPostLoader from "../components/compose/PublishedPostLoader";
import QueuedPostComposer from "../components/compose/QueuedPostComposer";

/** Edits the published post `postId`, the queued item `outboxId`, or else the draft of a new story. */
export default function ComposeScreen({ route }) {
  const { postId, outboxId, eventId, category } = route.params ?? {};

  if (postId) return <PublishedPostLoader key={postId} postId={postId} />;
  if (outboxId) return <QueuedPostComposer key={outboxId} outboxId={outboxId} />;
  return <NewPostComposer eventId={eventId} category={category} />;
}
