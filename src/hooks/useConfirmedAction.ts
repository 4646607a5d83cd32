import { useErrorMessage } from "@/api/useErrorMessage";
import { showToast } from "@/components/showToast";

import { useConfirmation, type ConfirmationOptions } from "./useConfirmation";

interface ConfirmedAction extends ConfirmationOptions {
  run: () => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** Returns a function that asks for confirmation, runs the action and shows its outcome. */
export function useConfirmedAction(): (action: ConfirmedAction) => void {
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();

  async function confirmAndRun({
    run,
    successMessage,
    onSuccess,
    ...options
  }: ConfirmedAction): Promise<void> {
    if (!(await requestConfirmation(options))) return;
    try {
      await run();
      showToast(successMessage);
      onSuccess?.();
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (action) => void confirmAndRun(action);
}
