import { useRef, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { ApiError } from "@/api/errors";
import { useErrorMessage } from "@/api/useErrorMessage";

export interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** The translated failure of the last submit, unless it is shown under a field. */
  errorMessage: string | null;
}

/**
 * Validates `form` and calls `onSubmit`, one submit at a time. A field that the server refuses
 * gets its error, and the form keeps its values after any failure.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmit {
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A ref, because a second press can arrive before the render that disables the button.
  const isPending = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in form.getValues(),
    );
    fieldErrors.forEach(([name, code], index) =>
      form.setError(name as FieldPath<Values>, { message: code }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setErrorMessage(getErrorMessage(error));
  }

  async function submitOnce(): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    await form.handleSubmit(onSubmit)().catch(showError);
    isPending.current = false;
    setIsSubmitting(false);
  }

  return { submit: () => void submitOnce(), isSubmitting, errorMessage };
}
