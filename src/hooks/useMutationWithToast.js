import { useDispatch } from "react-redux";

import { useToast } from "../context/ToastContext";
import useErrorToast from "./useErrorToast";

/**
 * Returns `runMutation(endpoint, args, successToast?)`, which resolves to whether the request succeeded. It reports
 * the outcome in a toast, so it suits a menu that has closed by then.
 */
export default function useMutationWithToast() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function runMutation(endpoint, args, successToast) {
    const { error } = await dispatch(endpoint.initiate(args, { track: false }));
    if (error) {
      showErrorToast(error);
    } else if (successToast) {
      showToast(successToast);
    }
    return !error;
  };
}
