import { useGetMeQuery } from "../../api/account";
import useOutboxDelivery from "../../hooks/useOutboxDelivery";
import useStorageWarning from "../../hooks/useStorageWarning";

/** Runs the background work of a signed-in session. It has no children, so its updates re-render no screen. */
export default function SignedInEffects() {
  useGetMeQuery();
  useStorageWarning();
  useOutboxDelivery();
  return null;
}
