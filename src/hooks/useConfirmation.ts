import { createRequiredContext } from "@/utils/createRequiredContext";

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Resolves to true on confirmation, and to false on any other way out of the dialog. */
export type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>("ConfirmationContext");
