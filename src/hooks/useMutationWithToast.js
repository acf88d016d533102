import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useDispatch } from "react-redux";

import { useToast } from "../context/ToastContext";
import { getErrorMessage } from "../i18n/errorMessages";

/**
 * Returns `runMutation(endpoint, args, successToast?)`, which resolves to whether the request succeeded. It reports
 * the outcome in a toast, so it suits a menu that has closed by then.
 */
export default function useMutationWithToast() {
  const dispatch = useDispatch();
  const showToast = useToast();

  return async function runMutation(endpoint, args, successToast) {
    const { error } = await dispatch(endpoint.initiate(args, { track: false }));
    if (error) {
      showToast({ icon: CircleAlert, message: getErrorMessage(error) });
    } else if (successToast) {
      showToast(successToast);
    }
    return !error;
  };
}
