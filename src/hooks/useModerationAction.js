import { useTranslation } from "react-i18next";

import { useCreateModerationActionMutation } from "../api/moderation";
import useConfirm from "./useConfirm";
import useErrorToast from "./useErrorToast";

const ACCOUNT_ACTIONS = ["ban", "unban"];

/**
 * Returns `applyAction(action)`, which asks for confirmation and then acts on `target`, a reported target or a
 * history record, and `pendingAction`, the action whose request is in flight.
 */
export default function useModerationAction(target) {
  const { t } = useTranslation("moderation");
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const [createAction, { isLoading, originalArgs }] = useCreateModerationActionMutation();

  async function applyAction(action) {
    const confirmationKey = ACCOUNT_ACTIONS.includes(action) && !target.author ? `${action}_anonymous` : action;
    const isConfirmed = await confirm({
      title: t(`confirmations.${confirmationKey}.title`, { handle: target.author?.handle }),
      message: t(`confirmations.${confirmationKey}.message`),
      confirmLabel: t(`actions.${action}`),
      destructive: action === "ban",
    });
    if (!isConfirmed) return;

    const { target_type, target_id } = target;
    const { error } = await createAction({ moderationActionCreation: { target_type, target_id, action } });
    if (error) showErrorToast(error);
  }

  return { applyAction, pendingAction: isLoading ? originalArgs.moderationActionCreation.action : null };
}
